import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { getLocationPermissionStatus, requestLocationPermission } from './locationPermission';

const WATCH_RESTART_DELAY_MS = 5000;

const ACCURACY_OPTIONS = {
  enableHighAccuracy: true,
  // Android's location dialog would be drawn above the motion lock.
  showLocationDialog: false,
  // Without this, Android delivers no fix while Google Location Accuracy is switched off.
  forceRequestLocation: true,
};

// The default distanceFilter of 100 m gives a parked phone no samples.
const WATCH_OPTIONS = {
  ...ACCURACY_OPTIONS,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
};

const CURRENT_POSITION_OPTIONS = { ...ACCURACY_OPTIONS, maximumAge: 10_000, timeout: 15_000 };

function convertToSpeedSample({ timestamp, coords }) {
  // A negative speed is unknown, and on iOS a negative accuracy invalidates the whole fix.
  const hasSpeed = coords.speed >= 0 && coords.accuracy >= 0;
  return {
    timestampMs: timestamp,
    speedMps: hasSpeed ? coords.speed : null,
    accuracyM: coords.accuracy,
  };
}

// Every watcher error on Android means that updates have stopped. iOS uses one error code both for
// a lost signal, as in a tunnel, and for Location Services being off, which also blocks the permission.
async function isDisabledAfterError() {
  return Platform.OS === 'android' || (await getLocationPermissionStatus()) !== 'granted';
}

function watchSpeed(onSample, onDisabled) {
  let isStopped = false;
  let restartTimeoutId;
  let watchId = startWatch();

  function startWatch() {
    const handlePosition = position => onSample(convertToSpeedSample(position));
    return Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
  }

  function restartWatch() {
    Geolocation.clearWatch(watchId);
    watchId = startWatch();
  }

  async function handleError() {
    if (!(await isDisabledAfterError()) || isStopped) {
      return;
    }
    // An Android watcher that started with location off stays idle once location is switched on.
    clearTimeout(restartTimeoutId);
    restartTimeoutId = setTimeout(restartWatch, WATCH_RESTART_DELAY_MS);
    onDisabled();
  }

  return function stopWatch() {
    isStopped = true;
    clearTimeout(restartTimeoutId);
    Geolocation.clearWatch(watchId);
  };
}

function getCurrentPosition() {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, message }) => reject(new Error(`Position error ${code}: ${message}`)),
      CURRENT_POSITION_OPTIONS,
    );
  });
}

/** @returns {import('../types').LocationService} */
export function createLocationService() {
  return {
    getPermissionStatus: getLocationPermissionStatus,
    requestPermission: requestLocationPermission,
    watchSpeed,
    getCurrentPosition,
  };
}
