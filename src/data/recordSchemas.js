import polyline from '@mapbox/polyline';
import {
  array,
  boolean,
  enums,
  integer,
  nullable,
  number,
  optional,
  pattern,
  refine,
  size,
  string,
  type,
} from 'superstruct';

import { MAX_GOAL_COUNT } from '../domain/goals';
import { MAX_LEVEL, MIN_LEVEL } from '../domain/ladder';
import { MAX_STOP_COUNT } from '../domain/routePlan';
import { SITUATIONS } from '../domain/situations';
import { countCodePoints, MAX_TEXT_LENGTHS } from '../domain/text';

// type() accepts unknown fields, which a newer release may have written.
// The progress schemas match those of server/openapi.yaml.

export const UUID = pattern(string(), /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

const DATE_TIME = refine(
  pattern(string(), /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/),
  'date-time',
  value => !Number.isNaN(Date.parse(value)),
);
const TIME_OF_DAY = pattern(string(), /^([01]\d|2[0-3]):[0-5]\d$/);
const SITUATION = enums(SITUATIONS);
const LEVEL = size(integer(), MIN_LEVEL, MAX_LEVEL);
const COMFORT = size(integer(), 1, 5);
const COORDINATE_FIELDS = { lat: size(number(), -90, 90), lng: size(number(), -180, 180) };
const PLACE = type({ ...COORDINATE_FIELDS, label: string() });
const ROUTE_FEATURE = type({
  ...COORDINATE_FIELDS,
  type: string(),
  offsetS: number(),
  offsetM: number(),
  lengthM: number(),
  durationS: number(),
});

function defineText(minCodePoints, maxCodePoints) {
  return refine(string(), 'length', value => {
    const codePointCount = countCodePoints(value);
    return codePointCount >= minCodePoints && codePointCount <= maxCodePoints;
  });
}

const allowNullish = schema => optional(nullable(schema));

export const DATA_SCHEMA_BY_TYPE = {
  profile: type({
    situations: optional(size(array(SITUATION), 0, SITUATIONS.length)),
    goals: optional(size(array(defineText(1, MAX_TEXT_LENGTHS.goal)), 0, MAX_GOAL_COUNT)),
    createdAt: optional(DATE_TIME),
    activeStepId: allowNullish(UUID),
    remindersOn: optional(boolean()),
    reminderDays: optional(size(array(size(integer(), 0, 6)), 0, 7)),
    reminderTime: optional(TIME_OF_DAY),
    quietHours: allowNullish(type({ quietStart: TIME_OF_DAY, quietEnd: TIME_OF_DAY })),
    distanceUnit: optional(enums(['system', 'metric', 'imperial'])),
    hapticsOn: optional(boolean()),
  }),
  step: type({
    title: defineText(1, MAX_TEXT_LENGTHS.stepTitle),
    situation: SITUATION,
    level: LEVEL,
    order: integer(),
    isStationary: optional(boolean()),
    templateId: allowNullish(defineText(0, 80)),
    updatedAt: optional(DATE_TIME),
  }),
  driveSession: type({
    stepId: UUID,
    stepTitle: defineText(1, MAX_TEXT_LENGTHS.stepTitle),
    situation: SITUATION,
    level: LEVEL,
    startedAt: DATE_TIME,
    movingStartedAt: allowNullish(DATE_TIME),
    parkedConfirmedAt: allowNullish(DATE_TIME),
    expectedComfort: allowNullish(COMFORT),
    comfort: allowNullish(COMFORT),
    note: optional(defineText(0, MAX_TEXT_LENGTHS.reflectionNote)),
    outcome: allowNullish(enums(['repeat', 'complete'])),
    reflectedAt: allowNullish(DATE_TIME),
  }),
  exerciseSession: type({
    kind: enums(['reset30', 'prep120']),
    startedAt: DATE_TIME,
    secondsDone: size(integer(), 0, 120),
  }),
  route: type({
    name: defineText(1, MAX_TEXT_LENGTHS.routeName),
    origin: PLACE,
    destination: PLACE,
    stops: size(array(PLACE), 0, MAX_STOP_COUNT),
    flags: array(string()),
    polyline: refine(string(), 'line', value => polyline.decode(value).length >= 2),
    durationS: number(),
    distanceM: number(),
    mainRoadName: string(),
    features: array(ROUTE_FEATURE),
    unavoidableFeatures: array(string()),
    avoidance: type({ avoidedFeatures: array(string()) }),
    isLoop: boolean(),
    viaPoints: array(type({ ...COORDINATE_FIELDS, offsetM: number() })),
    stepId: allowNullish(UUID),
    createdAt: DATE_TIME,
  }),
  mapNote: type({
    ...COORDINATE_FIELDS,
    routeId: UUID,
    offsetM: number(),
    text: defineText(1, MAX_TEXT_LENGTHS.mapNote),
  }),
  contact: type({
    name: defineText(1, MAX_TEXT_LENGTHS.contactName),
    phone: pattern(string(), /^\+[1-9]\d{1,14}$/),
  }),
};
