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

// type() accepts unknown fields, which a newer release may have written.
// The progress schemas match those of server/openapi.yaml.

export const UUID = pattern(string(), /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

const DATE_TIME = refine(
  pattern(string(), /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/),
  'date-time',
  value => !Number.isNaN(Date.parse(value)),
);
const TIME_OF_DAY = pattern(string(), /^([01]\d|2[0-3]):[0-5]\d$/);
const SITUATION = enums([
  'highways',
  'bridges',
  'merging',
  'night',
  'rain',
  'busyIntersections',
  'parking',
  'passengers',
  'afterIncident',
]);
const LEVEL = size(integer(), 1, 10);
const COMFORT = size(integer(), 1, 5);
const COORDINATE_FIELDS = { lat: size(number(), -90, 90), lng: size(number(), -180, 180) };
const PLACE = type({ ...COORDINATE_FIELDS, label: string() });

function defineText(minCodePoints, maxCodePoints) {
  return refine(string(), 'length', value => {
    const codePointCount = [...value].length;
    return codePointCount >= minCodePoints && codePointCount <= maxCodePoints;
  });
}

const allowNullish = schema => optional(nullable(schema));

export const DATA_SCHEMA_BY_TYPE = {
  profile: type({
    situations: optional(size(array(SITUATION), 0, 9)),
    goals: optional(size(array(defineText(1, 80)), 0, 3)),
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
    title: defineText(1, 60),
    situation: SITUATION,
    level: LEVEL,
    order: integer(),
    isStationary: optional(boolean()),
    templateId: allowNullish(defineText(0, 80)),
    updatedAt: optional(DATE_TIME),
  }),
  driveSession: type({
    stepId: UUID,
    stepTitle: defineText(1, 60),
    situation: SITUATION,
    level: LEVEL,
    startedAt: DATE_TIME,
    movingStartedAt: allowNullish(DATE_TIME),
    parkedConfirmedAt: allowNullish(DATE_TIME),
    expectedComfort: allowNullish(COMFORT),
    comfort: allowNullish(COMFORT),
    note: optional(defineText(0, 280)),
    outcome: allowNullish(enums(['repeat', 'complete'])),
    reflectedAt: allowNullish(DATE_TIME),
  }),
  exerciseSession: type({
    kind: enums(['reset30', 'prep120']),
    startedAt: DATE_TIME,
    secondsDone: size(integer(), 0, 120),
  }),
  route: type({
    name: string(),
    origin: PLACE,
    destination: PLACE,
    stops: size(array(PLACE), 0, 8),
    flags: array(string()),
    polyline: string(),
    durationS: number(),
    distanceM: number(),
    features: array(type({ ...COORDINATE_FIELDS, type: string(), offsetM: number() })),
    viaPoints: array(type({ ...COORDINATE_FIELDS, offsetM: number() })),
    stepId: allowNullish(UUID),
    createdAt: DATE_TIME,
  }),
  mapNote: type({ ...COORDINATE_FIELDS, routeId: UUID, text: defineText(0, 140) }),
  contact: type({ name: defineText(1, 50), phone: pattern(string(), /^\+[1-9]\d{1,14}$/) }),
};
