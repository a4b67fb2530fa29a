import { getDistanceM } from './routeGeometry';

export const AVOIDABLE_FEATURES = [
  'highway',
  'bridge',
  'tunnel',
  'toll',
  'ferry',
  'merge',
  'roundabout',
  'crossTrafficTurn',
];

/** The types that describe the road itself, unlike exits, stops and places to stop. */
export const ROAD_FEATURES = [...AVOIDABLE_FEATURES, 'trafficSignals'];

const SITUATION_BY_FEATURE = {
  highway: 'highways',
  bridge: 'bridges',
  merge: 'merging',
  roundabout: 'busyIntersections',
  crossTrafficTurn: 'busyIntersections',
  trafficSignals: 'busyIntersections',
};

/** About ten seconds at town speed. "Short ones are fine" sends it as minAvoidedLengthM. */
export const SHORT_STRUCTURE_LENGTH_M = 150;

// The server plans quiet streets for this situation.
const DEFAULT_PRACTICE_SITUATION = 'afterIncident';

// A shorter bridge or tunnel is no longer than the gap between two side roads.
const MIN_ENCLOSED_STRUCTURE_DURATION_S = 45;

// The two carriageways of one structure differ a little in length and position.
const CARRIAGEWAY_TOLERANCE_M = 40;

function isShortStructure({ type, lengthM }) {
  return isStructure(type) && lengthM < SHORT_STRUCTURE_LENGTH_M;
}

/**
 * Returns the road features in drawing order: longest first, so that a bridge shows above its
 * highway, and short structures last, so that nearby junctions do not hide them. A toll is
 * reduced to its start, or it would cover the road that it applies to.
 */
export function listDrawnFeatures({ features }) {
  return features
    .filter(({ type }) => ROAD_FEATURES.includes(type))
    .map(feature => (feature.type === 'toll' ? { ...feature, lengthM: 0, durationS: 0 } : feature))
    .sort(
      (left, right) =>
        isShortStructure(left) - isShortStructure(right) || right.lengthM - left.lengthM,
    );
}

/** Bridges and tunnels: the types to which minAvoidedLengthM applies. */
export function isStructure(type) {
  return type === 'bridge' || type === 'tunnel';
}

export function canPractiseFeature(type) {
  return AVOIDABLE_FEATURES.includes(type) && type !== 'ferry';
}

export function getPracticeSituation(type) {
  return SITUATION_BY_FEATURE[type] ?? DEFAULT_PRACTICE_SITUATION;
}

/** Returns the highest mapped limit, unless a highway without one would make it far too low. */
export function getTopLimitKph({ features, maxSpeedLimitKph }) {
  const hasUnmappedHighway = features.some(
    ({ type, speedLimitKph }) => type === 'highway' && !speedLimitKph,
  );
  return hasUnmappedHighway ? undefined : maxSpeedLimitKph;
}

/** Reports whether features are one structure, crossed once in each direction. */
function isReturnCrossing(features) {
  const [outward, inward] = features;
  return (
    features.length === 2 &&
    isStructure(outward.type) &&
    outward.name === inward.name &&
    Math.abs(outward.lengthM - inward.lengthM) <= CARRIAGEWAY_TOLERANCE_M &&
    getDistanceM(outward, inward) <= outward.lengthM + CARRIAGEWAY_TOLERANCE_M
  );
}

function summarizeType(features, type) {
  const matches = features.filter(feature => feature.type === type);
  return {
    type,
    count: matches.length,
    isReturnCrossing: isReturnCrossing(matches),
    lengthM: matches.reduce((total, { lengthM }) => total + lengthM, 0),
    durationS: matches.reduce((total, { durationS }) => total + durationS, 0),
    maxDurationS: Math.max(0, ...matches.map(({ durationS }) => durationS)),
  };
}

/** Returns one summary per type of road feature on the route; those that match situations first. */
export function summarizeFeatures({ features, flags }, situations) {
  return ROAD_FEATURES.map(type => ({
    ...summarizeType(features, type),
    isRelevant: situations.includes(SITUATION_BY_FEATURE[type]),
  }))
    .filter(({ type, count }) => count > 0 || flags.includes(type))
    .sort((left, right) => right.isRelevant - left.isRelevant);
}

/** Returns one summary per requested avoidance that the route still contains. */
export function summarizeUnavoidableFeatures({ features, unavoidableFeatures }) {
  return unavoidableFeatures.map(type => summarizeType(features, type));
}

function isEnclosed({ type, durationS }) {
  return (
    type === 'highway' || (isStructure(type) && durationS >= MIN_ENCLOSED_STRUCTURE_DURATION_S)
  );
}

function splitAtExits(feature, exits) {
  const end = {
    offsetM: feature.offsetM + feature.lengthM,
    offsetS: feature.offsetS + feature.durationS,
  };
  const innerExits = exits.filter(
    ({ offsetM }) => offsetM > feature.offsetM && offsetM < end.offsetM,
  );
  return [feature, ...innerExits].map(({ offsetM, offsetS }, index) => {
    const next = innerExits[index] ?? end;
    return {
      type: feature.type,
      name: feature.name,
      offsetM,
      offsetS,
      lengthM: next.offsetM - offsetM,
      durationS: next.offsetS - offsetS,
    };
  });
}

/** Returns the longest-lasting part of a highway, bridge or tunnel between two exits, if any. */
export function findLongestStretchWithoutExit(features) {
  const exits = features.filter(({ type }) => type === 'highwayExit');
  return features
    .filter(isEnclosed)
    .flatMap(feature => splitAtExits(feature, exits))
    .sort((left, right) => right.durationS - left.durationS)[0];
}
