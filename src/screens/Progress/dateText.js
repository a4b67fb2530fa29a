export function preventLineBreaks(text) {
  return text.replace(/ /g, '\u00A0');
}

/** Returns "Jan 2, 2027 – Jan 8, 2027", or one date. A line can break only between the dates. */
export function formatDateRange({ t, formatDate }, startDate, endDate) {
  const [start, end] = [startDate, endDate].map(date => preventLineBreaks(formatDate(date)));
  return start === end ? start : t('progress:dateRange', { start, end });
}
