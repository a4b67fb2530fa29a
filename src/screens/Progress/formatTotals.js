import { joinFacts } from '../../i18n/unitFormats';

/** Returns "2 steps completed · 7 reflections". It never says that no step is completed. */
export function formatTotals(t, { completedCount, reflectionCount }) {
  return joinFacts([
    completedCount > 0 && t('progress:totals.completed', { count: completedCount }),
    t('progress:totals.reflections', { count: reflectionCount }),
  ]);
}
