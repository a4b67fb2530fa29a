export const SITUATIONS = [
  'highways',
  'bridges',
  'merging',
  'night',
  'rain',
  'busyIntersections',
  'parking',
  'passengers',
  'afterIncident',
];
