import { NativeModules } from 'react-native';
import { HapticFeedbackTypes } from 'react-native-haptic-feedback';

import { createHapticsService } from './haptics';

jest.mock('react-native-haptic-feedback', () => {
  require('react-native').NativeModules.RNHapticFeedback = { trigger: jest.fn() };
  return jest.requireActual('react-native-haptic-feedback');
});

it.each([
  ['inhale', HapticFeedbackTypes.impactMedium],
  ['exhale', HapticFeedbackTypes.soft],
  ['success', HapticFeedbackTypes.notificationSuccess],
])('plays %s as %s, subject to the system setting', (cue, expectedType) => {
  createHapticsService().playCue(cue);

  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(expectedType, {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});
