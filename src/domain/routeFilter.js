import { normalizeLine } from './text';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;

function foldText(text) {
  return normalizeLine(text).normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '').toLowerCase();
}

/** Returns the routes whose name contains query, ignoring case, accents and apostrophes. */
export function filterRoutesByName(routes, query) {
  const foldedQuery = foldText(query);
  return foldedQuery ? routes.filter(({ name }) => foldText(name).includes(foldedQuery)) : routes;
}
