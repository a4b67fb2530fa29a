import { ROAD_FEATURES, findLongestStretchWithoutExit } from './routeFeatures';

/**
 * @typedef {object} PreviewRow A route feature, or a row of type origin, destination, plain or note.
 * @property {string} id
 * @property {string} type
 * @property {number} offsetM
 * @property {number} offsetS
 * @property {number} lengthM
 * @property {number} durationS
 * @property {string} [name]
 * @property {number} [stopIndex]
 * @property {object} [note]
 */

const MIN_PLAIN_DURATION_S = 120;
const MIN_FILTERED_ROW_COUNT = 16;
const FILTER_TYPES = ['note', ...ROAD_FEATURES, 'highwayExit', 'parking'];
const ROUTE_START = { offsetM: 0, offsetS: 0 };
const NO_EXTENT = { lengthM: 0, durationS: 0 };

const isPlain = ({ type }) => type === 'plain';

function buildFeatureRows({ features, stops }) {
  const stopFeatures = features.filter(({ type }) => type === 'stop');
  return features.map((feature, index) => {
    const row = { ...feature, id: `feature-${index}` };
    const stopIndex = stopFeatures.indexOf(feature);
    return stopIndex === -1 ? row : { ...row, stopIndex, name: stops[stopIndex].label };
  });
}

/** Inserts a row for each long gap that no feature covers. Features can overlap. */
function insertPlainRows(rows) {
  const result = [];
  let coveredUntil = ROUTE_START;
  for (const row of rows) {
    const durationS = row.offsetS - coveredUntil.offsetS;
    if (durationS >= MIN_PLAIN_DURATION_S) {
      const lengthM = row.offsetM - coveredUntil.offsetM;
      result.push({ id: `before-${row.id}`, type: 'plain', ...coveredUntil, lengthM, durationS });
    }
    result.push(row);
    if (row.offsetS + row.durationS > coveredUntil.offsetS) {
      coveredUntil = { offsetM: row.offsetM + row.lengthM, offsetS: row.offsetS + row.durationS };
    }
  }
  return result;
}

/** Interpolates between the rows on either side, since speed varies along a route. */
function estimateOffsetS(rows, offsetM) {
  const nextIndex = rows.findIndex(row => row.offsetM > offsetM);
  if (nextIndex === -1) {
    return rows.at(-1).offsetS;
  }
  const [previous, next] = rows.slice(nextIndex - 1);
  const fraction = (offsetM - previous.offsetM) / (next.offsetM - previous.offsetM);
  return Math.round(previous.offsetS + fraction * (next.offsetS - previous.offsetS));
}

/** @returns {PreviewRow[]} In driving order. A note follows the features at its offset. */
export function buildPreviewRows(route, notes) {
  const routeEnd = { offsetM: route.distanceM, offsetS: route.durationS };
  const routeRows = insertPlainRows([
    { id: 'origin', type: 'origin', name: route.origin.label, ...ROUTE_START, ...NO_EXTENT },
    ...buildFeatureRows(route),
    {
      id: 'destination',
      type: 'destination',
      name: route.destination.label,
      ...routeEnd,
      ...NO_EXTENT,
    },
  ]);
  const noteRows = notes.map(note => ({
    id: note.id,
    type: 'note',
    note,
    offsetM: note.offsetM,
    offsetS: estimateOffsetS(routeRows, note.offsetM),
    ...NO_EXTENT,
  }));
  return [...routeRows, ...noteRows].sort(
    (left, right) => left.offsetM - right.offsetM || isPlain(left) - isPlain(right),
  );
}

/** @returns {PreviewRow | undefined} */
export function buildLongestStretchRow({ features }) {
  const stretch = findLongestStretchWithoutExit(features);
  return stretch && { ...stretch, id: 'longestStretch' };
}

/** Returns the types by which rows can be filtered; none when the list is short. */
export function listFilterTypes(rows) {
  if (rows.length < MIN_FILTERED_ROW_COUNT) {
    return [];
  }
  return FILTER_TYPES.filter(type => rows.some(row => row.type === type));
}
