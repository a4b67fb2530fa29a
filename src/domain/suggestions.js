import { MAX_LEVEL, MIN_LEVEL } from './ladder';
import { isComfortable, isCompletion, isHardDrive } from './reflections';

const MAX_SUGGESTION_COUNT = 3;

/** Returns one level above the highest comfortable completion in `situation`, or the first level. */
export function getMaxSuggestedLevel(situation, driveSessions) {
  return driveSessions
    .filter(
      session => session.situation === situation && isCompletion(session) && isComfortable(session),
    )
    .reduce((level, session) => Math.max(level, Math.min(session.level + 1, MAX_LEVEL)), MIN_LEVEL);
}

/**
 * Returns the highest templates that may be suggested and are not on the ladder.
 * @param {{templates: object[]}} input `templates` are sorted by level.
 */
export function suggestTemplates({ templates, situation, steps, driveSessions }) {
  const maxLevel = getMaxSuggestedLevel(situation, driveSessions);
  const usedTemplateIds = new Set(steps.map(step => step.templateId));
  return templates
    .filter(template => template.situation === situation && template.level <= maxLevel)
    .filter(template => !usedTemplateIds.has(template.id))
    .slice(-MAX_SUGGESTION_COUNT);
}

export function createStepFromTemplate({ id, situation, level, isStationary }, title) {
  return { title, situation, level, isStationary, templateId: id };
}

/** Finds the completion under comfort 4, overall or in plannedStep's situation, that it would exceed. */
function findLimitingCompletion(driveSessions, plannedStep) {
  const completions = driveSessions.filter(isCompletion);
  const latestInSituation = completions.find(
    ({ situation }) => situation === plannedStep?.situation,
  );
  return [completions[0], latestInSituation]
    .filter(completion => completion && !isComfortable(completion))
    .find(completion => !plannedStep || plannedStep.level > completion.level);
}

/**
 * Chooses the drive that Home offers. `driveSessions` are sorted newest first.
 * @returns {{kind: 'active' | 'planned', step: object}
 *   | {kind: 'sameLevel', level: number, situation: string, step?: object, higherStep?: object}
 *   | {kind: 'none'}} With 'sameLevel', `step` is the completed step, unless it was deleted.
 */
export function getNextDrive({ ladder, driveSessions, activeStepId, situations }) {
  const activeStep = ladder.find(step => step.id === activeStepId);
  if (activeStep) {
    return { kind: 'active', step: activeStep };
  }

  const plannedStep = ladder.find(
    step => step.status === 'planned' && situations.includes(step.situation),
  );
  const completion = findLimitingCompletion(driveSessions, plannedStep);
  if (completion) {
    return {
      kind: 'sameLevel',
      level: completion.level,
      situation: completion.situation,
      step: ladder.find(step => step.id === completion.stepId),
      higherStep: plannedStep,
    };
  }
  return plannedStep ? { kind: 'planned', step: plannedStep } : { kind: 'none' };
}

/**
 * Chooses how to approach a step, given its latest reflection if it has one.
 * @returns {'first' | 'smaller' | 'quieter' | 'same'}
 */
export function getStepAdvice(latestReflection) {
  if (!latestReflection) {
    return 'first';
  }
  if (isHardDrive(latestReflection)) {
    return 'smaller';
  }
  return isComfortable(latestReflection) ? 'same' : 'quieter';
}
