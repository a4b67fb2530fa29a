import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { locationPermissionRead, selectLocationStatus } from '../store/locationSlice';

/**
 * Returns the location permission, which is null until the motion lock has read it.
 * `requestPermission` resolves with the new status and reports it to the lock.
 */
export function useLocationPermission() {
  const dispatch = useDispatch();
  const { location } = useServices();
  const status = useSelector(selectLocationStatus);

  async function requestPermission() {
    const nextStatus = await location.requestPermission();
    dispatch(locationPermissionRead(nextStatus));
    return nextStatus;
  }

  return { status, requestPermission };
}
