import { v4 as createUuid } from 'uuid';

/** Returns a drive session without a reflection. It copies the step's fields to outlive the step. */
export function createDriveSession(step, now) {
  return {
    id: createUuid(),
    stepId: step.id,
    stepTitle: step.title,
    situation: step.situation,
    level: step.level,
    startedAt: now.toISOString(),
    movingStartedAt: null,
    parkedConfirmedAt: null,
    expectedComfort: null,
    comfort: null,
    note: '',
    outcome: null,
    reflectedAt: null,
  };
}
