import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useUnitFormats } from '../../hooks/useUnitFormats';
import { createStylesHook } from '../../theme';
import { describeUnavoidable } from './routeText';

/** Lists what the user asked to avoid and the route still has. Renders nothing when there is none. */
export function UnavoidableNotice({ route }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const lines = describeUnavoidable(t, useUnitFormats(), route);

  if (lines.length === 0) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <AppText variant="smallLabel" color="noticeText">
        {t('options.unavoidable')}
      </AppText>
      {lines.map(line => (
        <AppText key={line} variant="caption" color="noticeText">
          {line}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  notice: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.noticeSurface,
  },
}));
