import { createSlice } from '@reduxjs/toolkit';
import { NO_AVOIDANCE } from '../domain/avoidance';

/** The route being planned and the start of practice loops. Neither is stored. */
const plannerSlice = createSlice({
  name: 'planner',
  initialState: {
    plan: { origin: null, destination: null, stops: [], avoidance: NO_AVOIDANCE },
    practiceOrigin: null,
  },
  reducers: {
    waypointChosen(state, { payload: { kind, stopIndex, waypoint } }) {
      if (kind === 'practiceOrigin') {
        state.practiceOrigin = waypoint;
      } else if (kind === 'stop') {
        state.plan.stops[stopIndex] = waypoint;
      } else {
        state.plan[kind] = waypoint;
      }
    },
    stopRemoved({ plan }, { payload: stopIndex }) {
      plan.stops.splice(stopIndex, 1);
    },
    stopMoved({ plan }, { payload: { fromIndex, toIndex } }) {
      plan.stops.splice(toIndex, 0, ...plan.stops.splice(fromIndex, 1));
    },
    avoidanceChanged({ plan }, { payload: avoidance }) {
      plan.avoidance = avoidance;
    },
    /** Replaces the plan with the reverse of the payload, which is a plan or a route. */
    reversePlanned(state, { payload: { origin, destination, stops, avoidance } }) {
      state.plan = {
        origin: destination,
        destination: origin,
        stops: [...stops].reverse(),
        avoidance,
      };
    },
  },
  selectors: {
    selectPlan: state => state.plan,
    selectPracticeOrigin: state => state.practiceOrigin,
  },
});

export const plannerReducer = plannerSlice.reducer;
export const { waypointChosen, stopRemoved, stopMoved, avoidanceChanged, reversePlanned } =
  plannerSlice.actions;
export const { selectPlan, selectPracticeOrigin } = plannerSlice.selectors;
