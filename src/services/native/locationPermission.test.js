import { Platform } from 'react-native';
import * as Permissions from 'react-native-permissions';

import { getLocationPermissionStatus, requestLocationPermission } from './locationPermission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe('on iOS', () => {
  it.each(['denied', 'blocked', 'unavailable'])(
    'reports %s without an accuracy check',
    async status => {
      Permissions.check.mockResolvedValue(status);

      await expect(getLocationPermissionStatus()).resolves.toBe(status);
      expect(Permissions.checkLocationAccuracy).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ])('reports %s accuracy as %s', async (accuracy, expectedStatus) => {
    Permissions.check.mockResolvedValue('granted');
    Permissions.checkLocationAccuracy.mockResolvedValue(accuracy);

    await expect(getLocationPermissionStatus()).resolves.toBe(expectedStatus);
  });

  it('requests when-in-use access and then full accuracy', async () => {
    Permissions.request.mockResolvedValue('granted');
    Permissions.requestLocationAccuracy.mockResolvedValue('full');

    await expect(requestLocationPermission()).resolves.toBe('granted');
    expect(Permissions.request).toHaveBeenCalledWith('ios.permission.LOCATION_WHEN_IN_USE');
    expect(Permissions.requestLocationAccuracy).toHaveBeenCalledWith({
      purposeKey: 'MotionDetection',
    });
  });

  it('reports approximate when the system declines to show the accuracy prompt', async () => {
    Permissions.request.mockResolvedValue('granted');
    Permissions.requestLocationAccuracy.mockRejectedValue({ code: '18' });
    Permissions.checkLocationAccuracy.mockResolvedValue('reduced');

    await expect(requestLocationPermission()).resolves.toBe('approximate');
  });
});

describe('on Android', () => {
  const FINE = 'android.permission.ACCESS_FINE_LOCATION';
  const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('reports a request with fine %s and coarse %s as %s', async (fine, coarse, expectedStatus) => {
    Permissions.requestMultiple.mockResolvedValue({ [FINE]: fine, [COARSE]: coarse });

    await expect(requestLocationPermission()).resolves.toBe(expectedStatus);
    expect(Permissions.requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  it('reads the status without a prompt', async () => {
    Permissions.checkMultiple.mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'denied' });

    await expect(getLocationPermissionStatus()).resolves.toBe('denied');
    expect(Permissions.requestMultiple).not.toHaveBeenCalled();
  });
});
