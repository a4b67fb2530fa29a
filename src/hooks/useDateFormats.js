import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormats } from '../i18n/dateFormats';
import { useServices } from '../services/ServicesContext';

export function useDateFormats() {
  const { t } = useTranslation();
  const { locale } = useServices();

  return useMemo(
    () => createDateFormats({ t, region: locale.getRegion(), is24Hour: locale.uses24HourClock() }),
    [t, locale],
  );
}
