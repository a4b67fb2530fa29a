import { FIXED_LOOPS, HIGHWAY_ROUTE } from '../../dev/fakeServer/fixedRoutes';
import { createStepRecord } from '../../dev/sampleData/practiceRecords';
import { createNoteRecord, createRouteRecord } from '../../dev/sampleData/sampleRoutes';
import {
  EIGHT_STOPS,
  HOME,
  choosePlace,
  compareRoutes,
  fillPlanner,
  getButton,
  openPlanner,
  openStep,
  typePlace,
} from '../support/routeActions';

const LONGEST_NAME = 'To Grandma Wilhelmina’s house by the long way round the lake';
const LONGEST_NOTE =
  'Move into the middle lane well before the water starts, keep looking at the far end, and remember that the next exit is only a minute later.';

const step = createStepRecord();
const otherStep = createStepRecord({
  title: 'Drive one exit on Route 9',
  situation: 'highways',
  level: 4,
});
const longRoute = createRouteRecord({ ...HIGHWAY_ROUTE, name: LONGEST_NAME, stepId: otherStep.id });
const records = [
  step,
  otherStep,
  longRoute,
  createNoteRecord(longRoute, 'bridge', LONGEST_NOTE),
  createRouteRecord({ createdAt: '2027-01-08T09:00:00Z' }),
  createRouteRecord({
    ...FIXED_LOOPS[0],
    name: 'Mill Street loop',
    createdAt: '2027-01-07T09:00:00Z',
  }),
];
const manyRoutes = Array.from({ length: 8 }, (_, index) =>
  createRouteRecord({ name: `Route ${index + 1}` }),
);
const offlineOptions = { records, configureServices: ({ network }) => network.setOnline(false) };

const clickButton = name => page => getButton(page, name).first().click();
const clickCheckbox = name => page => page.getByRole('checkbox', { name }).click();
const clickRadio = name => page => page.getByRole('radio', { name }).click();
const waitForText = text => page =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
const typeStart = text => page => typePlace(page, /^Start:/, text);
const stallRequests = pattern => page => page.route(pattern, () => {});
const refuseRequests = (pattern, json) => page =>
  page.route(pattern, route => route.fulfill({ status: 422, json }));

const openOptions = [fillPlanner, compareRoutes];
const openPreview = [...openOptions, clickButton('Preview')];
const openLongRoute = [openPlanner, clickButton(/^To Grandma/)];
const openMenu = [openPlanner, clickButton(/^Options for To Grandma/)];
const openLoops = [page => openStep(page, step.data.title), clickButton(/^Find a practice route/)];
const chooseLoopStart = page => choosePlace(page, 'Choose a start', HOME);
const selectLastOption = page => page.getByRole('radio').last().click();
const fillEightStops = page => fillPlanner(page, { stops: EIGHT_STOPS });

function defineState(name, actions, options = { records }) {
  async function reachState({ page }) {
    for (const runAction of actions.flat()) {
      await runAction(page);
    }
  }
  return { name, options, reachState };
}

export const screenStates = [
  defineState('planner-empty', [openPlanner], {}),
  defineState('planner-filled', [
    page => fillPlanner(page, { stops: ['Riverside Park'] }),
    clickButton('Hide this notice'),
  ]),
  defineState('planner-eight-stops', [fillEightStops]),
  defineState('planner-offline-hint', [openPlanner, clickButton('Compare routes')], offlineOptions),
  defineState('planner-location-denied', [openPlanner, clickButton('Use my current location')], {
    configureServices({ location }) {
      location.setPermissionStatus('blocked');
      location.setPermissionRequestResult('blocked');
    },
  }),
  defineState('planner-searching', [
    fillPlanner,
    stallRequests('**/routes/search'),
    clickButton('Compare routes'),
  ]),
  defineState('planner-outside-coverage', [
    fillPlanner,
    refuseRequests('**/routes/search', { code: 'outside_coverage', field: 'destination' }),
    clickButton('Compare routes'),
    waitForText('map covers'),
  ]),
  defineState('avoid-sheet', [openPlanner, clickCheckbox('Bridges'), clickButton('More to avoid')]),
  defineState('places-empty', [openPlanner, clickButton(/^Start:/), waitForText('a place in')]),
  defineState('places-suggestions', [
    openPlanner,
    typeStart('mill'),
    waitForText('Old Mill Museum'),
  ]),
  defineState('places-street-only', [
    openPlanner,
    typeStart('999 Orchard Lane'),
    waitForText('Street only'),
  ]),
  defineState('places-no-match', [openPlanner, typeStart('zzqx'), waitForText('map covers')]),
  defineState(
    'places-offline',
    [openPlanner, typeStart(HOME), waitForText('Try again')],
    offlineOptions,
  ),
  defineState('options', [openOptions]),
  defineState('options-unavoidable', [
    fillPlanner,
    clickCheckbox('Highways'),
    clickCheckbox('Bridges'),
    compareRoutes,
  ]),
  defineState('options-street-only', [
    fillPlanner,
    typeStart('999 Orchard Lane'),
    page => page.keyboard.press('Enter'),
    compareRoutes,
  ]),
  defineState('options-save', [openOptions, clickButton('Save')]),
  defineState('hand-off', [openOptions, selectLastOption, clickButton('Open in navigator')]),
  defineState('hand-off-overflow', [
    fillEightStops,
    clickCheckbox('Bridges'),
    compareRoutes,
    selectLastOption,
    clickButton('Open in navigator'),
  ]),
  defineState('preview', [openPreview]),
  defineState('preview-row', [openPreview, clickButton(/^\d+\smin.*bridge/i)]),
  defineState('preview-offline', [openLongRoute, clickButton(/Your note/)], offlineOptions),
  defineState(
    'preview-note',
    [openLongRoute, clickButton(/Your note/), clickButton('Edit note')],
    offlineOptions,
  ),
  defineState('saved', [openPlanner, clickButton('See all')], {
    records: [...records, ...manyRoutes],
  }),
  defineState('saved-menu', [openMenu]),
  defineState('saved-delete', [openMenu, clickButton('Delete')]),
  defineState(
    'saved-empty',
    [
      openPlanner,
      clickButton('See all'),
      clickButton(/^Options for/),
      clickButton('Delete'),
      clickButton('Delete route'),
    ],
    { records: [longRoute] },
  ),
  defineState('loops-start', [openLoops]),
  defineState('loops-searching', [openLoops, stallRequests('**/routes/practice'), chooseLoopStart]),
  defineState('loops-found', [
    openLoops,
    clickRadio('20 min'),
    chooseLoopStart,
    waitForText('Use for this step'),
  ]),
  defineState('loops-none', [
    openLoops,
    refuseRequests('**/routes/practice', { code: 'no_practice_feature' }),
    chooseLoopStart,
    waitForText('no loop like this'),
  ]),
  defineState('loops-one-feature', [
    openPreview,
    clickButton(/^\d+\smin.*Merge/),
    clickButton('Practise this one'),
    waitForText('Open in navigator'),
  ]),
  defineState('step-attached', [page => openStep(page, otherStep.data.title)]),
  defineState('step-move-route', [
    page => openStep(page, step.data.title),
    clickButton('Attach a saved route'),
    clickButton(/^To Grandma/),
  ]),
  defineState('step-choice', [openLongRoute, clickButton(/^Use for another step/)]),
  defineState('step-choice-empty', [openLongRoute, clickButton(/^Use for a practice step/)], {
    records: [longRoute],
  }),
];
