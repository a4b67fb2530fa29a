import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useDateFormats } from '../../hooks/useDateFormats';
import { createStylesHook } from '../../theme';
import { formatComfort } from './formatComfort';

/** The text equivalent of ComfortChart. */
export function ComfortList({ reflections }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { formatDay } = useDateFormats();

  return (
    <View role="list">
      {reflections.map(reflection => (
        <View key={reflection.id} accessible role="listitem" style={styles.row}>
          <AppText variant="smallLabel">{formatDay(reflection.startedAt)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatComfort(t, reflection)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  row: { paddingVertical: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border },
}));
