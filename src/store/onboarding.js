import { PROFILE_ID } from '../data/recordTypes';
import { commitChanges } from './records';

export function completeOnboarding() {
  return commitChanges({
    records: [{ type: 'profile', id: PROFILE_ID, data: { createdAt: new Date().toISOString() } }],
    deviceState: { isOnboarded: true },
  });
}
