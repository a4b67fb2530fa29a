import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A radio group of `options`, each `{value, label}`. `label` names the group. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <AppText
                variant="smallLabel"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText, radii, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: isLargeText ? 'column' : 'row',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: isLargeText ? undefined : 1,
    minHeight: sizes.minTouchTarget,
    padding: spacing.xxs,
  },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.card - spacing.xxs,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.floating },
}));
