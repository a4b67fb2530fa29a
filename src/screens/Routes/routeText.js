import { hasViaPointOverflow, selectViaPoints } from '../../domain/navigatorUrl';
import { isStructure, summarizeUnavoidableFeatures } from '../../domain/routeFeatures';
import { joinFacts } from '../../i18n/unitFormats';

// `t` is bound to the routes namespace, and `formats` comes from useUnitFormats.

/** Reports whether a type is a stretch of road whose length and duration matter. */
export function hasExtent(type) {
  return isStructure(type) || ['highway', 'ferry', 'plain'].includes(type);
}

export function getWaypointName(t, { kind, stopIndex }) {
  return t(`waypoints.${kind}`, { number: stopIndex + 1 });
}

export function describeTotals(formats, { durationS, distanceM }) {
  return joinFacts([formats.formatDuration(durationS), formats.formatLength(distanceM)]);
}

export function describeExtent(t, formats, { lengthM, durationS }) {
  return joinFacts([
    formats.formatLength(lengthM),
    t('facts.about', { duration: formats.formatDuration(durationS) }),
  ]);
}

function describeCount(t, { type, count }) {
  const isCounted = count > 1 && type !== 'highway';
  return isCounted ? t(`features.${type}.counted`, { count }) : t(`features.${type}.name`);
}

/** "Bridge · 20 sec", "3 bridges · longest 45 sec" or "Highway · 6 min". */
export function describeFeatureSummary(t, formats, summary) {
  const { type, count, durationS, maxDurationS, isReturnCrossing } = summary;
  const longest = { duration: formats.formatDuration(maxDurationS) };
  if (isReturnCrossing) {
    return joinFacts([t(`features.${type}.name`), t('facts.eachWay', longest)]);
  }
  const duration =
    isStructure(type) && count > 1
      ? t('facts.longest', longest)
      : formats.formatDuration(durationS);
  return joinFacts([describeCount(t, summary), hasExtent(type) && count > 0 && duration]);
}

/** Returns one line for each requested avoidance that the route still contains. */
export function describeUnavoidable(t, formats, route) {
  const lines = summarizeUnavoidableFeatures(route).map(summary =>
    joinFacts([
      describeCount(t, summary),
      hasExtent(summary.type) && describeExtent(t, formats, summary),
    ]),
  );
  if (!route.overMaxSpeedLengthM) {
    return lines;
  }
  const speed = formats.formatSpeed(route.avoidance.maxSpeedKph);
  const length = formats.formatLength(route.overMaxSpeedLengthM);
  return [...lines, joinFacts([t('options.overSpeed', { speed }), length])];
}

/** Says how the via points appear in the navigator, or that they do not all fit. */
export function describeViaPoints(t, route) {
  const count = route.viaPoints.length;
  return hasViaPointOverflow(route)
    ? t('handOff.viaPointsOverflow', { count, includedCount: selectViaPoints(route).length })
    : t('handOff.viaPoints', { count });
}
