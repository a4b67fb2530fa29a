import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../services/ServicesContext';
import { locationPermissionRead } from '../../store/locationSlice';
import { selectDeviceState } from '../../store/selectors';

/** Reads the location permission into the store on each foreground and after onboarding. */
export function useLocationPermissionRefresh() {
  const dispatch = useDispatch();
  const { location } = useServices();
  const isForeground = useIsForeground();
  const isOnboarded = useSelector(state => selectDeviceState(state).isOnboarded);

  useEffect(() => {
    if (isForeground) {
      // An unknown status would never allow parking, so a failed read counts as unavailable.
      location
        .getPermissionStatus()
        .catch(() => 'unavailable')
        .then(status => dispatch(locationPermissionRead(status)));
    }
  }, [dispatch, location, isForeground, isOnboarded]);
}
