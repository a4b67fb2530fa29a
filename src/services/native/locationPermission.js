import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const FULL_ACCURACY_PURPOSE_KEY = 'MotionDetection';

async function resolveAndroidStatus(getStatuses) {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  // Android 12 ignores a request for fine location that does not include coarse location.
  const statuses = await getStatuses([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);

  const isApproximate =
    statuses[ACCESS_FINE_LOCATION] !== RESULTS.GRANTED &&
    statuses[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED;
  return isApproximate ? 'approximate' : statuses[ACCESS_FINE_LOCATION];
}

async function resolveIosStatus(getStatus, getAccuracy) {
  const status = await getStatus(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  if (status !== RESULTS.GRANTED) {
    return status;
  }
  return (await getAccuracy()) === 'full' ? 'granted' : 'approximate';
}

// The request rejects when iOS declines to show the prompt, which leaves the accuracy unchanged.
function requestFullAccuracy() {
  return requestLocationAccuracy({ purposeKey: FULL_ACCURACY_PURPOSE_KEY }).catch(() =>
    checkLocationAccuracy(),
  );
}

/**
 * On Android this never resolves 'blocked'; only a request reveals that status.
 * @returns {Promise<import('../types').LocationPermissionStatus>}
 */
export function getLocationPermissionStatus() {
  return Platform.OS === 'ios'
    ? resolveIosStatus(check, checkLocationAccuracy)
    : resolveAndroidStatus(checkMultiple);
}

/** @returns {Promise<import('../types').LocationPermissionStatus>} */
export function requestLocationPermission() {
  return Platform.OS === 'ios'
    ? resolveIosStatus(request, requestFullAccuracy)
    : resolveAndroidStatus(requestMultiple);
}
