import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getUnitSystem } from '../domain/units';
import { createUnitFormats } from '../i18n/unitFormats';
import { useServices } from '../services/ServicesContext';
import { selectProfile } from '../store/selectors';

export function useUnitFormats() {
  const { t } = useTranslation();
  const { locale } = useServices();
  const distanceUnit = useSelector(state => selectProfile(state).distanceUnit);

  return useMemo(
    () => createUnitFormats({ t, unitSystem: getUnitSystem(locale.getRegion(), distanceUnit) }),
    [t, locale, distanceUnit],
  );
}
