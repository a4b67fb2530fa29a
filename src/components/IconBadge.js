import { View } from 'react-native';
import { createStylesHook, useTheme } from '../theme';
import { Icon } from './Icon';

/** An icon on a tinted square. `tone` names one of the theme's tones. */
export function IconBadge({ icon, tone = 'accent' }) {
  const styles = useStyles();
  const { foreground, background } = useTheme().tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Icon icon={icon} tint={foreground} />
    </View>
  );
}

const useStyles = createStylesHook(({ radii }) => ({
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
}));
