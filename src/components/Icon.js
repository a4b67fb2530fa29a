import { View } from 'react-native';
import { useTheme } from '../theme';

/** A decorative Lucide icon. `color` names a theme colour; `tint` is a colour value and overrides it. */
export function Icon({ icon: LucideIcon, size = 20, color = 'text', tint }) {
  const { colors, sizes } = useTheme();

  return (
    <View aria-hidden>
      <LucideIcon size={size} color={tint ?? colors[color]} strokeWidth={sizes.iconStrokeWidth} />
    </View>
  );
}
