import { useTranslation } from 'react-i18next';
import { useCoverageName } from '../../data/hooks/useCoverageName';

const COVERAGE_ERROR_CODES = ['outside_coverage', 'place_not_found'];

/** Returns the text for a failed search, or null. A code without its own text is a failed connection. */
export function useSearchErrorMessage(error) {
  const { t } = useTranslation('routes');
  const isCoverageError = COVERAGE_ERROR_CODES.includes(error?.code);
  const area = useCoverageName({ isEnabled: isCoverageError });

  if (!error) {
    return null;
  }
  const message = t([`errors.${error.code}`, 'errors.connection']);
  return isCoverageError && area ? `${message} ${t('errors.coverage', { area })}` : message;
}
