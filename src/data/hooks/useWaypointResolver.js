import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';

/**
 * Returns a function that converts a waypoint to the API's Waypoint. The current location is read
 * for each search, since the phone may have moved; a failure has the code 'location_unavailable'.
 */
export function useWaypointResolver() {
  const { t } = useTranslation('routes');
  const { location } = useServices();

  return async function resolveWaypoint({ waypoint, field }) {
    if (!waypoint.isCurrentLocation) {
      return { label: waypoint.label, lat: waypoint.lat, lng: waypoint.lng };
    }
    try {
      const { lat, lng } = await location.getCurrentPosition();
      return { label: t('places.pastLocation', { date: new Date() }), lat, lng };
    } catch (cause) {
      const error = new Error(`Cannot read the current position for ${field}`, { cause });
      throw Object.assign(error, { code: 'location_unavailable', field });
    }
  };
}
