import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPE_BY_CUE = {
  inhale: 'impactMedium',
  exhale: 'soft',
  success: 'notificationSuccess',
};

/** @returns {import('../types').HapticsService} */
export function createHapticsService() {
  return { playCue: cue => trigger(FEEDBACK_TYPE_BY_CUE[cue]) };
}
