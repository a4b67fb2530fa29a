import { isComfortable, isHardDrive } from './reflections';

const MAX_RECENT_COUNT = 3;
const MIN_TREND_DIFFERENCE = 1;
const MIN_COMPARISON_COUNT = 3;

function getMean(reflections, field) {
  return reflections.reduce((sum, reflection) => sum + reflection[field], 0) / reflections.length;
}

/** Returns the mean of field in the newest reflections, less its mean in the others. */
function getRecentChange(reflections, field) {
  const recentCount = Math.min(MAX_RECENT_COUNT, Math.floor(reflections.length / 2));
  return (
    getMean(reflections.slice(0, recentCount), field) -
    getMean(reflections.slice(recentCount), field)
  );
}

/** Counts, among the reflections with an expectation, those that felt easier and harder than it. */
export function compareWithExpectations(reflections) {
  const compared = reflections.filter(({ expectedComfort }) => expectedComfort);
  return {
    comparedCount: compared.length,
    easierCount: compared.filter(({ comfort, expectedComfort }) => comfort > expectedComfort)
      .length,
    harderCount: compared.filter(({ comfort, expectedComfort }) => comfort < expectedComfort)
      .length,
  };
}

/**
 * Classifies a non-empty list of reflections, newest first. Difficulty is checked before
 * improvement, so that the caption is never cheerful beside a hard drive.
 */
export function getComfortTrend(reflections) {
  if (reflections.length === 1) {
    return 'single';
  }
  if (reflections.every(isHardDrive)) {
    return 'allHard';
  }
  if (reflections.every(isComfortable)) {
    return 'allComfortable';
  }
  const comfortChange = getRecentChange(reflections, 'comfort');
  if (comfortChange <= -MIN_TREND_DIFFERENCE) {
    const isLevelHigher = getRecentChange(reflections, 'level') >= MIN_TREND_DIFFERENCE;
    return isLevelHigher ? 'fallingAtHigherLevel' : 'falling';
  }
  if (isHardDrive(reflections[0])) {
    return 'lastHard';
  }
  const { comparedCount, easierCount } = compareWithExpectations(reflections);
  if (comparedCount >= MIN_COMPARISON_COUNT && easierCount > comparedCount / 2) {
    return 'easierThanExpected';
  }
  return comfortChange >= MIN_TREND_DIFFERENCE ? 'rising' : 'none';
}
