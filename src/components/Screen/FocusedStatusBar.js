import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Overrides the theme's status bar only while its screen is in front. */
export function FocusedStatusBar({ barStyle }) {
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
