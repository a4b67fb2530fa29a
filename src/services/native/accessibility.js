import { AccessibilityInfo } from 'react-native';

/** @returns {import('../types').AccessibilityService} */
export function createAccessibilityService() {
  return {
    // Without queue, VoiceOver drops an announcement that coincides with a focus change.
    announceMessage: message =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    focusView: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
