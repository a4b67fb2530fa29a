/** Chooses the words for an ApiError, an ExportFileError or a failure of the phone's storage. */
export function getErrorMessage(t, error) {
  if (!error) {
    return null;
  }
  if (error.retryAfterS) {
    const minuteCount = Math.ceil(error.retryAfterS / 60);
    return minuteCount > 60
      ? t('account:errors.retryInHours', { count: Math.ceil(minuteCount / 60) })
      : t('account:errors.retryInMinutes', { count: minuteCount });
  }
  const fallbackKey = error.status ? 'account:errors.server' : 'account:errors.local';
  return t([`account:errors.${error.code}`, fallbackKey], error.details);
}
