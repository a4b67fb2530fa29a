import { joinFacts } from '../../i18n/unitFormats';
import { describeExtent, getWaypointName, hasExtent } from '../Routes/routeText';

const WAYPOINT_TYPES = ['origin', 'stop', 'destination'];
// Matches "2" and "57A: Boston Street", but not "14th Street".
const EXIT_NUMBER_PREFIX = /^\d+[A-Z]?\b/;

function describeName(t, { type, name }) {
  if (type === 'parking' && !name) {
    return t('facts.unnamedParking');
  }
  return type === 'highwayExit' && EXIT_NUMBER_PREFIX.test(name)
    ? t('facts.exitNumber', { name })
    : name;
}

/** @param {import('../../domain/previewRows').PreviewRow} row */
export function describeRow(t, formats, row) {
  const { type, name, stopIndex, note, laneCount, speedLimitKph } = row;
  if (WAYPOINT_TYPES.includes(type)) {
    return { title: getWaypointName(t, { kind: type, stopIndex }), detail: name };
  }

  const typeName = t(`features.${type}.name`);
  // "Mill Street Bridge" says what it is, while "Mill Street" and "Bridge Street" do not.
  const isNameDescriptive = name?.toLowerCase().endsWith(` ${typeName.toLowerCase()}`);
  return {
    title: isNameDescriptive ? name : typeName,
    detail: joinFacts([
      note?.text,
      !isNameDescriptive && describeName(t, row),
      hasExtent(type) && describeExtent(t, formats, row),
      laneCount && t('facts.lanes', { count: laneCount }),
      speedLimitKph && t('facts.speedLimit', { speed: formats.formatSpeed(speedLimitKph) }),
    ]),
  };
}
