export const LOOP_DURATIONS_S = [600, 1200, 2400];

const DURATION_TOLERANCE = 0.4;

const LANDMARK_TYPE_BY_SITUATION = {
  bridges: 'bridge',
  highways: 'highway',
  merging: 'highway',
  parking: 'parking',
};

/** Returns the name of the feature that a loop practises, or else of its main road. */
export function getLoopLandmark({ features, mainRoadName }, { situation, targetFeature }) {
  const landmarkType = targetFeature?.type ?? LANDMARK_TYPE_BY_SITUATION[situation];
  return features.find(({ type, name }) => type === landmarkType && name)?.name ?? mainRoadName;
}

export function isNearDuration({ durationS }, targetDurationS) {
  return Math.abs(durationS - targetDurationS) <= targetDurationS * DURATION_TOLERANCE;
}
