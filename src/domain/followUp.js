import { isComfortable, isCompletion, isHardDrive } from './reflections';

/**
 * Chooses the words that acknowledge a saved reflection.
 * @param {object[]} stepReflections The step's reflections, newest first, including driveSession.
 * @returns {{kind: 'completed' | 'hard' | 'repeated', messageKey: string, firstComfort?: number, comfort?: number}}
 */
export function getFollowUp(driveSession, stepReflections) {
  if (!isCompletion(driveSession)) {
    const kind = isHardDrive(driveSession) ? 'hard' : 'repeated';
    return { kind, messageKey: kind };
  }

  const { comfort } = driveSession;
  const firstComfort = stepReflections.at(-1).comfort;
  if (comfort > firstComfort) {
    return { kind: 'completed', messageKey: 'improved', firstComfort, comfort };
  }
  return {
    kind: 'completed',
    messageKey: isComfortable(driveSession) ? 'comfortable' : 'uncomfortable',
  };
}
