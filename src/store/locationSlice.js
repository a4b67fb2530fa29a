import { createSlice } from '@reduxjs/toolkit';
import { mergePermissionStatus } from '../domain/permissions';

export const locationSlice = createSlice({
  name: 'location',
  initialState: { permissionStatus: null, isServiceEnabled: true },
  reducers: {
    locationPermissionRead(state, { payload: permissionStatus }) {
      state.permissionStatus = mergePermissionStatus(state.permissionStatus, permissionStatus);
    },
    locationServiceChanged(state, { payload: isServiceEnabled }) {
      state.isServiceEnabled = isServiceEnabled;
    },
  },
  selectors: {
    selectIsLocationPermitted: state => state.permissionStatus === 'granted',
    selectLocationStatus: ({ permissionStatus, isServiceEnabled }) =>
      permissionStatus === 'granted' && !isServiceEnabled ? 'unavailable' : permissionStatus,
  },
});

export const { locationPermissionRead, locationServiceChanged } = locationSlice.actions;
export const { selectIsLocationPermitted, selectLocationStatus } = locationSlice.selectors;

/** False while the permission is still being read. */
export const selectIsManualMode = state => ![null, 'granted'].includes(selectLocationStatus(state));
