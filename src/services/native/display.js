import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, useWindowDimensions } from 'react-native';

function useFontScale() {
  return useWindowDimensions().fontScale;
}

/** @returns {import('../types').DisplayService} */
export function createDisplayService() {
  return {
    setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
    setColorScheme: colorScheme =>
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
    useFontScale,
  };
}
