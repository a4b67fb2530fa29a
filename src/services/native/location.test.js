import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { PositionError } from 'react-native-geolocation-service';

import { createLocationService } from './location';
import { getLocationPermissionStatus } from './locationPermission';

// The library's JavaScript runs unchanged over a mocked native module.
jest.mock('react-native-geolocation-service', () => {
  require('react-native').NativeModules.RNFusedLocation = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentPosition: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  };
  return jest.requireActual('react-native-geolocation-service');
});
jest.mock('./locationPermission', () => ({ getLocationPermissionStatus: jest.fn() }));

const nativeModule = NativeModules.RNFusedLocation;
const location = createLocationService();

beforeEach(() => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe('watchSpeed', () => {
  const onSample = jest.fn();
  const onDisabled = jest.fn();
  let stopWatch;

  function emitFix(coords) {
    DeviceEventEmitter.emit('geolocationDidChange', { timestamp: 1000, coords });
  }

  async function emitUnavailableError() {
    DeviceEventEmitter.emit('geolocationError', { code: PositionError.POSITION_UNAVAILABLE });
    await jest.advanceTimersByTimeAsync(0);
  }

  beforeEach(() => {
    stopWatch = location.watchSpeed(onSample, onDisabled);
  });

  afterEach(() => stopWatch());

  it('requests a high-accuracy fix every second, without a distance filter or a dialog', () => {
    expect(nativeModule.startObserving).toHaveBeenCalledWith({
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: 1000,
      fastestInterval: 1000,
      showLocationDialog: false,
      forceRequestLocation: true,
    });
  });

  it.each([
    { speed: 8.5, accuracy: 5, expectedSpeedMps: 8.5 },
    { speed: 0, accuracy: 5, expectedSpeedMps: 0 },
    { speed: -1, accuracy: 5, expectedSpeedMps: null },
    { speed: 0, accuracy: -1, expectedSpeedMps: null },
  ])(
    'reports speed $speed at accuracy $accuracy as $expectedSpeedMps',
    ({ speed, accuracy, expectedSpeedMps }) => {
      emitFix({ speed, accuracy });

      expect(onSample).toHaveBeenCalledWith({
        timestampMs: 1000,
        speedMps: expectedSpeedMps,
        accuracyM: accuracy,
      });
    },
  );

  it('stops the native updates', () => {
    stopWatch();

    expect(nativeModule.stopObserving).toHaveBeenCalled();
  });

  it('does not report a lost signal on iOS as disabled', async () => {
    getLocationPermissionStatus.mockResolvedValue('granted');

    await emitUnavailableError();

    expect(onDisabled).not.toHaveBeenCalled();
  });

  it('reports that Location Services are off on iOS', async () => {
    getLocationPermissionStatus.mockResolvedValue('blocked');

    await emitUnavailableError();

    expect(onDisabled).toHaveBeenCalledTimes(1);
  });

  describe('after an error on Android', () => {
    beforeEach(async () => {
      jest.replaceProperty(Platform, 'OS', 'android');
      await emitUnavailableError();
    });

    it('reports that location is disabled', () => {
      expect(onDisabled).toHaveBeenCalledTimes(1);
    });

    it('restarts after 5 s and delivers each fix once', async () => {
      await jest.advanceTimersByTimeAsync(5000);
      emitFix({ speed: 9, accuracy: 5 });

      expect(nativeModule.startObserving).toHaveBeenCalledTimes(2);
      expect(onSample).toHaveBeenCalledTimes(1);
    });

    it('does not restart once stopped', async () => {
      stopWatch();
      await jest.advanceTimersByTimeAsync(5000);

      expect(nativeModule.startObserving).toHaveBeenCalledTimes(1);
    });
  });
});

describe('getCurrentPosition', () => {
  it('resolves the coordinate of the fix', async () => {
    nativeModule.getCurrentPosition.mockImplementation((_options, onSuccess) =>
      onSuccess({ coords: { latitude: 38.9, longitude: -77.03 } }),
    );

    await expect(location.getCurrentPosition()).resolves.toEqual({ lat: 38.9, lng: -77.03 });
  });

  it('sets maximumAge and timeout, which are infinite by default', () => {
    location.getCurrentPosition();

    const [options] = nativeModule.getCurrentPosition.mock.lastCall;
    expect(options).toMatchObject({ maximumAge: 10_000, timeout: 15_000 });
  });

  it('rejects with the code and message of a failure', async () => {
    nativeModule.getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
      onError({ code: PositionError.TIMEOUT, message: 'Timed out' }),
    );

    await expect(location.getCurrentPosition()).rejects.toThrow('Position error 3: Timed out');
  });
});
