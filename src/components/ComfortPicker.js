import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '../theme';
import { AppText } from './AppText';
import { ChoiceTile } from './ChoiceTile';
import { ComfortFace } from './ComfortFace';

const COMFORT_RATINGS = [1, 2, 3, 4, 5];

/** A radio group of the five comfort ratings. `label` names the group; `value` may be null. */
export function ComfortPicker({ label, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {COMFORT_RATINGS.map(comfort => {
        const color = comfort === value ? 'accentText' : 'text';
        const comfortLabel = t(`comfort.${comfort}`);
        return (
          <ChoiceTile
            key={comfort}
            role="radio"
            aria-label={t('comfort.option', { comfort, label: comfortLabel })}
            isSelected={comfort === value}
            onPress={() => onChange(comfort)}
            style={styles.tile}
          >
            <ComfortFace comfort={comfort} color={color} />
            <AppText variant="label" color={color}>
              {comfort}
            </AppText>
            <AppText variant={isLargeText ? 'smallLabel' : 'micro'} color={color} align="center">
              {comfortLabel}
            </AppText>
          </ChoiceTile>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  group: { flexDirection: isLargeText ? 'column' : 'row', gap: 6 },
  tile: isLargeText ? {} : { flex: 1, gap: 2 },
}));
