import { createSlice } from '@reduxjs/toolkit';
import { mergePermissionStatus } from '../domain/permissions';

export const reminderSlice = createSlice({
  name: 'reminders',
  initialState: { permissionStatus: null, hasSchedulingFailed: false },
  reducers: {
    notificationPermissionRead(state, { payload: permissionStatus }) {
      state.permissionStatus = mergePermissionStatus(state.permissionStatus, permissionStatus);
    },
    schedulingSucceeded(state) {
      state.hasSchedulingFailed = false;
    },
    schedulingFailed(state) {
      state.hasSchedulingFailed = true;
    },
  },
  selectors: {
    selectNotificationStatus: state => state.permissionStatus,
    selectHasSchedulingFailed: state => state.hasSchedulingFailed,
  },
});

export const { notificationPermissionRead, schedulingFailed, schedulingSucceeded } =
  reminderSlice.actions;

export const { selectHasSchedulingFailed, selectNotificationStatus } = reminderSlice.selectors;
