import { Text } from 'react-native';
import { useTheme } from '../theme';

/**
 * All of the app's text. `variant` names a typography style; `color` names a theme colour.
 * The theme's typography already includes the system text size, so native scaling is off.
 */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { typography, colors } = useTheme();

  return (
    <Text
      allowFontScaling={false}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
