import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** Announces a search's routes and tracks the selected one, which is the first after each search. */
export function useSelectedRoute(routes) {
  const { t } = useTranslation('routes');
  const [chosenRoute, selectRoute] = useState(null);
  useAnnouncement(routes && t('options.found', { count: routes.length }));

  return [routes?.includes(chosenRoute) ? chosenRoute : routes?.[0], selectRoute];
}
