import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormats } from '../i18n/dateFormats';
import { useServices } from '../services/ServicesContext';
import { useTimeZone } from './useTimeZone';

export function useDateFormats() {
  const { t } = useTranslation();
  const { locale } = useServices();
  const timeZone = useTimeZone();

  return useMemo(
    () =>
      createDateFormats({
        t,
        region: locale.getRegion(),
        is24Hour: locale.uses24HourClock(),
        timeZone,
      }),
    [t, locale, timeZone],
  );
}
