import { createSlice } from '@reduxjs/toolkit';

export const locationSlice = createSlice({
  name: 'location',
  initialState: { permissionStatus: null, isServiceEnabled: true },
  reducers: {
    locationPermissionRead(state, { payload: permissionStatus }) {
      // Android reports a blocked permission as denied, except in answer to a request.
      if (state.permissionStatus !== 'blocked' || permissionStatus !== 'denied') {
        state.permissionStatus = permissionStatus;
      }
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
