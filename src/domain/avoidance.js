import { AVOIDABLE_FEATURES, isStructure } from './routeFeatures';

/** @typedef {{avoidedFeatures: string[], minAvoidedLengthM?: number, maxSpeedKph?: number}} Avoidance */

/** @type {Avoidance} */
export const NO_AVOIDANCE = { avoidedFeatures: [] };

/** Toggles one type. minAvoidedLengthM is dropped along with the last type that it applies to. */
export function toggleAvoidedFeature(avoidance, toggledType) {
  const avoidedFeatures = AVOIDABLE_FEATURES.filter(
    type => avoidance.avoidedFeatures.includes(type) !== (type === toggledType),
  );
  return {
    ...avoidance,
    avoidedFeatures,
    minAvoidedLengthM: avoidedFeatures.some(isStructure) ? avoidance.minAvoidedLengthM : undefined,
  };
}
