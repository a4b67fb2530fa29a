/** Returns "Expected 2 (Tense), felt 4 (Steady)", or only how it felt. */
export function formatComfort(t, { comfort, expectedComfort }) {
  const formatRating = rating =>
    t('progress:comfort.rating', { rating, label: t(`common:comfort.${rating}`) });
  const actual = formatRating(comfort);
  return expectedComfort
    ? t('progress:comfort.both', { actual, expected: formatRating(expectedComfort) })
    : t('progress:comfort.actualOnly', { actual });
}
