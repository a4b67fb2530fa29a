import fc from 'fast-check';

import { createSeededRandom } from '../../dev/sampleData/seededRandom';
import { createSyncSimulation } from '../../dev/testing/syncSimulation';
import { selectSyncStatus } from '../store/accountSelectors';
import { selectLadder } from '../store/ladderSelectors';

const START_MS = Date.UTC(2027, 0, 9);
const YEAR_MS = 365 * 24 * 3_600_000;

const index = fc.nat(20);
const rating = fc.integer({ min: 1, max: 5 });
const requestFault = fc.constantFrom(null, null, null, 'dropRequest', 'dropResponse');

function defineCommand(weight, name, parameters) {
  const arbitrary = fc.record({
    name: fc.constant(name),
    deviceIndex: fc.nat(2),
    clockErrorMs: fc.constantFrom(0, 0, -YEAR_MS, -60_000, 60_000, YEAR_MS),
    ...parameters,
  });
  return { weight, arbitrary };
}

function defineEdits(type, fields) {
  const parameters = {
    type: fc.constant(type),
    index,
    data: fc.record(fields, { requiredKeys: [] }),
  };
  return [
    defineCommand(2, 'editRecord', parameters),
    defineCommand(1, 'editDuringSync', parameters),
  ];
}

const command = fc.oneof(
  defineCommand(6, 'createRecord', { type: fc.constantFrom('step', 'driveSession', 'route') }),
  ...defineEdits('step', { level: rating }),
  ...defineEdits('driveSession', { outcome: fc.constantFrom('repeat', 'complete') }),
  ...defineEdits('route', { chosenIndex: rating }),
  defineCommand(1, 'deleteRecord', { type: fc.constantFrom('step', 'route'), index }),
  defineCommand(2, 'activateStep', { index }),
  defineCommand(10, 'runSync', { requestFaults: fc.array(requestFault, { maxLength: 6 }) }),
  defineCommand(2, 'runOverlappingSyncs'),
  defineCommand(2, 'repeatPush', { index }),
  defineCommand(2, 'restartApp'),
  defineCommand(1, 'switchAccount', { prefersRemoval: fc.boolean() }),
  defineCommand(1, 'backUpServer'),
  defineCommand(1, 'restoreServer'),
  defineCommand(1, 'restoreServerDuringSync'),
);

let nowMs;
let random;

beforeEach(() => {
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  jest.spyOn(crypto, 'getRandomValues').mockImplementation(bytes => {
    bytes.set(random.getBytes(bytes.length));
    return bytes;
  });
});

afterEach(() => jest.restoreAllMocks());

async function runScenario(scenario) {
  jest.clearAllMocks();
  nowMs = START_MS;
  random = createSeededRandom(1);
  const simulation = await createSyncSimulation(random);
  for (const [
    commandIndex,
    { name, deviceIndex, clockErrorMs, ...parameters },
  ] of scenario.entries()) {
    nowMs = START_MS + commandIndex * 1000 + clockErrorMs;
    await simulation.commands[name](simulation.devices[deviceIndex], parameters);
  }
  await simulation.settleDevices();
  return simulation;
}

it('converges on three devices, with no lost record, undone edit or second active step', async () => {
  const scenarios = fc.array(command, { minLength: 1, maxLength: 80, size: 'max' });
  const property = fc.asyncProperty(scenarios, async scenario => {
    const { devices, liveIdsByType, overwrittenValues } = await runScenario(scenario);

    const { entities } = devices[0].getStore().getState();
    for (const device of devices) {
      expect(device.getStore().getState().entities).toEqual(entities);
      expect(device.select(selectSyncStatus)).toBe('synced');
    }
    // An account switch drops the phone's tombstones, so a deleted record may then return.
    const hasAccountSwitch = scenario.some(({ name }) => name === 'switchAccount');
    for (const [type, expectedIds] of Object.entries(liveIdsByType)) {
      const ids = entities[type].map(({ id }) => id);
      const checkedIds = hasAccountSwitch ? ids.filter(id => expectedIds.has(id)) : ids;
      expect(new Set(checkedIds)).toEqual(expectedIds);
    }
    const wasNeverDeleted = ({ type, id }) => liveIdsByType[type].has(id);
    for (const { type, id, field, value } of overwrittenValues.filter(wasNeverDeleted)) {
      expect(entities[type]).not.toContainEqual(expect.objectContaining({ id, [field]: value }));
    }
    const activeSteps = devices[0].select(selectLadder).filter(step => step.status === 'active');
    expect(activeSteps.length).toBeLessThanOrEqual(1);
  });

  await fc.assert(property, { seed: 1, numRuns: Number(process.env.SYNC_RUN_COUNT ?? 50) });
});
