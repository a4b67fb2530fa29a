import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { v4 as createUuid } from 'uuid';
import { listWaypoints } from '../domain/routePlan';
import { commitChanges, saveRecord } from './records';
import { selectMapNotes, selectRoutes, selectStepById } from './selectors';

// A `route` parameter is a saved route, or a search result, which has no id.

function listCoordinates(route) {
  return listWaypoints(route).map(({ waypoint }) => [waypoint.lat, waypoint.lng]);
}

function isSameRoute(savedRoute, route) {
  if (route.id) {
    return savedRoute.id === route.id;
  }
  return (
    savedRoute.polyline === route.polyline &&
    isEqual(listCoordinates(savedRoute), listCoordinates(route))
  );
}

/** Returns the saved copy of route, if any, so that a repeated search finds its name and notes. */
export function selectSavedRoute(state, route) {
  return selectRoutes(state).find(savedRoute => isSameRoute(savedRoute, route));
}

export function selectStepRoute(state, stepId) {
  return selectRoutes(state).find(route => route.stepId === stepId);
}

export function selectRouteStep(state, route) {
  return selectStepById(state, selectSavedRoute(state, route)?.stepId);
}

/** Returns the notes of routeId in driving order. */
export const selectRouteNotes = createSelector(
  [selectMapNotes, (state, routeId) => routeId],
  (notes, routeId) =>
    notes
      .filter(note => note.routeId === routeId)
      .sort((left, right) => left.offsetM - right.offsetM),
);

/** Returns the edit that applies changes to the saved copy of route, creating it if needed. */
function buildRouteEdit(state, route, changes = {}) {
  const savedRoute = selectSavedRoute(state, route);
  if (savedRoute) {
    return { type: 'route', id: savedRoute.id, data: changes };
  }
  const data = { ...route, stepId: null, createdAt: new Date().toISOString(), ...changes };
  return { type: 'route', id: createUuid(), data };
}

// Two phones can each attach a route to the same step before they sync.
function buildDetachEdits(state, stepId) {
  return selectRoutes(state)
    .filter(route => route.stepId === stepId)
    .map(({ id }) => ({ type: 'route', id, data: { stepId: null } }));
}

function commitEdits(buildEdits) {
  return (dispatch, getState) => dispatch(commitChanges({ records: buildEdits(getState()) }));
}

export function saveRoute(route, name) {
  return commitEdits(state => [buildRouteEdit(state, route, { name })]);
}

/** Saves route and makes it the only route of the step. */
export function attachRoute(route, stepId) {
  return commitEdits(state => [
    ...buildDetachEdits(state, stepId),
    buildRouteEdit(state, route, { stepId }),
  ]);
}

export function detachRoute(stepId) {
  return commitEdits(state => buildDetachEdits(state, stepId));
}

export function deleteRoute(routeId) {
  return commitEdits(state => [
    { type: 'route', id: routeId, deleted: true },
    ...selectRouteNotes(state, routeId).map(({ id }) => ({ type: 'mapNote', id, deleted: true })),
  ]);
}

/** Saves the text of a note. A note without an id is new, and also saves its route. */
export function saveMapNote(route, note, text) {
  if (note.id) {
    return saveRecord('mapNote', note.id, { text });
  }
  return commitEdits(state => {
    const routeEdit = buildRouteEdit(state, route);
    const data = { ...note, text, routeId: routeEdit.id, createdAt: new Date().toISOString() };
    return [routeEdit, { type: 'mapNote', id: createUuid(), data }];
  });
}
