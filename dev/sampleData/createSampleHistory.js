import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { v4 as createUuid } from 'uuid';

import { PROFILE_ID } from '../../src/data/recordTypes';
import { SAMPLE_GOALS, SAMPLE_NOTES_BY_COMFORT, SAMPLE_STEPS } from './sampleText';
import { createSeededRandom } from './seededRandom';

const MIN_DRIVES_PER_STEP = 3;
const PRACTISED_STEP_LIMIT = 9;

const clampComfort = value => Math.min(5, Math.max(1, value));

function createRecord(random, type, data) {
  return { type, id: createUuid({ random: random.getBytes(16) }), data };
}

function createDrive(random, { step, startedAt, stepFraction, isCompletion }) {
  const trendComfort = Math.round(2 + 2 * stepFraction) + random.getInteger(-1, 1);
  const comfort = isCompletion ? random.getInteger(4, 5) : clampComfort(trendComfort);
  const parkedAt = addMinutes(startedAt, random.getInteger(6, 25));
  const notes = [...SAMPLE_NOTES_BY_COMFORT[comfort], ''];
  return createRecord(random, 'driveSession', {
    stepId: step.id,
    stepTitle: step.data.title,
    situation: step.data.situation,
    level: step.data.level,
    startedAt: startedAt.toISOString(),
    movingStartedAt: addMinutes(startedAt, 1).toISOString(),
    parkedConfirmedAt: parkedAt.toISOString(),
    expectedComfort: clampComfort(comfort - random.pickItem([-1, 0, 1, 1, 1, 2])),
    comfort,
    note: random.pickItem(notes),
    outcome: isCompletion ? 'complete' : 'repeat',
    reflectedAt: addMinutes(parkedAt, 2).toISOString(),
  });
}

function createExercise(random, startedAt) {
  const exercise = random.pickItem([
    { kind: 'reset30', secondsDone: 30 },
    { kind: 'prep120', secondsDone: 120 },
    { kind: 'prep120', secondsDone: random.getInteger(40, 120) },
  ]);
  return createRecord(random, 'exerciseSession', {
    ...exercise,
    startedAt: startedAt.toISOString(),
  });
}

/**
 * Creates a profile, 12 steps, and one exercise and one drive for each of the dayCount days before
 * now. The step of the last drive is active.
 * @returns {import('../../src/sync/localEdits').Edit[]}
 */
export function createSampleHistory({ dayCount, seed = 1, now = new Date() }) {
  const random = createSeededRandom(seed);
  const createdAt = subDays(startOfDay(now), dayCount).toISOString();
  const steps = SAMPLE_STEPS.map(([situation, level, title], order) =>
    createRecord(random, 'step', { title, situation, level, order, updatedAt: createdAt }),
  );
  const drivesPerStep = Math.max(MIN_DRIVES_PER_STEP, Math.ceil(dayCount / PRACTISED_STEP_LIMIT));

  const sessions = Array.from({ length: dayCount }, (_, dayIndex) => {
    const day = subDays(startOfDay(now), dayCount - dayIndex);
    const step = steps[Math.floor(dayIndex / drivesPerStep)];
    const firstHour = step.data.situation === 'night' ? 19 : 9;
    const startedAt = addMinutes(day, firstHour * 60 + random.getInteger(0, 150));
    const stepFraction = ((dayIndex % drivesPerStep) + 1) / drivesPerStep;
    const isCompletion = stepFraction === 1 && dayIndex < dayCount - 1;
    return [
      createExercise(random, addMinutes(startedAt, -4)),
      createDrive(random, { step, startedAt, stepFraction, isCompletion }),
    ];
  }).flat();

  const profile = {
    situations: ['bridges', 'highways', 'night'],
    goals: SAMPLE_GOALS,
    createdAt,
    activeStepId: sessions.at(-1)?.data.stepId ?? null,
  };
  return [{ type: 'profile', id: PROFILE_ID, data: profile }, ...steps, ...sessions];
}
