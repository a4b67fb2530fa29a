import { View } from 'react-native';
import { createStylesHook } from '../theme';

/** `fraction` is between 0 and 1. `label` names the bar for screen readers. */
export function ProgressBar({ fraction, label }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
}));
