import { driveSlice } from './driveSlice';
import { entitiesReducer } from './entitiesReducer';
import { createKeyValueReducer } from './keyValueReducer';
import { plannerReducer } from './planner';
import { reminderSlice } from './reminderSlice';
import { syncReducer } from './syncSlice';
import { locationSlice } from './locationSlice';

export const reducers = {
  entities: entitiesReducer,
  deviceState: createKeyValueReducer('deviceState'),
  accountState: createKeyValueReducer('accountState'),
  drive: driveSlice.reducer,
  planner: plannerReducer,
  sync: syncReducer,
  location: locationSlice.reducer,
  reminders: reminderSlice.reducer,
};
