import polyline from '@mapbox/polyline';

const CREATED_AT = '2027-01-05T09:00:00.000Z';
const ORIGIN = { label: '12 Alder Lane', lat: 38.90123, lng: -77.03456 };
const DESTINATION = { label: '48 Orchard Road', lat: 38.92345, lng: -77.05678 };

export const SAMPLE_STEP = {
  type: 'step',
  id: '11111111-1111-4111-8111-111111111111',
  data: { title: 'Cross short bridge', situation: 'bridges', level: 2, order: 0 },
};

export const SAMPLE_REFLECTION = {
  type: 'driveSession',
  id: '22222222-2222-4222-8222-222222222222',
  data: {
    stepId: SAMPLE_STEP.id,
    stepTitle: SAMPLE_STEP.data.title,
    situation: 'bridges',
    level: 2,
    startedAt: CREATED_AT,
    parkedConfirmedAt: CREATED_AT,
    reflectedAt: CREATED_AT,
    comfort: 4,
    note: 'Café afterwards 🙂 “Looking ahead” helped.',
    outcome: 'complete',
  },
};

export const SAMPLE_ROUTE = {
  type: 'route',
  id: '33333333-3333-4333-8333-333333333333',
  data: {
    name: 'To Dad’s house',
    origin: ORIGIN,
    destination: DESTINATION,
    stops: [],
    chosenIndex: 0,
    flags: ['bridge'],
    polyline: polyline.encode([ORIGIN, DESTINATION].map(({ lat, lng }) => [lat, lng])),
    durationS: 540,
    distanceM: 3100,
    mainRoadName: 'Mill Road',
    features: [],
    viaPoints: [],
    unavoidableFeatures: [],
    avoidance: { avoidedFeatures: [] },
    isLoop: false,
    stepId: SAMPLE_STEP.id,
    createdAt: CREATED_AT,
  },
};

export const SAMPLE_MAP_NOTE = {
  type: 'mapNote',
  id: '44444444-4444-4444-8444-444444444444',
  data: {
    routeId: SAMPLE_ROUTE.id,
    lat: 38.91234,
    lng: -77.04567,
    offsetM: 1500,
    text: 'Keep right after the bakery',
    createdAt: CREATED_AT,
  },
};

const SAMPLE_CONTACT = {
  type: 'contact',
  id: '55555555-5555-4555-8555-555555555555',
  data: { name: 'Maya', phone: '+12025550143' },
};

export const SAMPLE_RECORDS = [
  SAMPLE_STEP,
  SAMPLE_REFLECTION,
  SAMPLE_ROUTE,
  SAMPLE_MAP_NOTE,
  SAMPLE_CONTACT,
];

/** Matches the coordinates, addresses and text of the sample route, its note and the contact. */
export const PRIVATE_TEXT_PATTERN =
  /38\.9\d{4}|-77\.0|Alder Lane|Orchard Road|Mill Road|Dad’s|the bakery|"Maya"/;
