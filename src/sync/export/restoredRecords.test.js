import { createFakeServer } from '../../../dev/fakeServer/createFakeServer';
import { SAMPLE_RECORDS, SAMPLE_ROUTE, SAMPLE_STEP } from '../../../dev/sampleData/sampleRecords';
import {
  createHeadlessDevice,
  createSyncedDevice,
  interceptNextResponse,
} from '../../../dev/testing/headlessDevice';
import { startAutoSync } from '../../store/autoSync';
import { restoreFromFile, shareLocalExport } from '../../store/dataExport';
import { deleteRecord, updateProfile } from '../../store/records';
import { saveReflectionDraft, selectReflectionDraft } from '../../store/reflectionDrafts';
import { recoverRouteKey, registerRouteKey } from '../../store/routeSync';
import { deleteRoute } from '../../store/savedRoutes';
import { selectProfile, selectSteps } from '../../store/selectors';
import { generateRouteKey } from '../routeKey';

const selectEntities = state => state.entities;
const listStepTitles = device => device.select(selectSteps).map(step => step.title);

let server;
let oldPhone;
let newPhone;
let exportText;

beforeEach(async () => {
  server = createFakeServer({ pageSize: 1 });
  oldPhone = await createSyncedDevice(server, SAMPLE_RECORDS);
  await oldPhone.dispatch(
    updateProfile({ activeStepId: SAMPLE_STEP.id, createdAt: '2026-01-01T00:00:00.000Z' }),
  );
  await oldPhone.dispatch(shareLocalExport());
  exportText = oldPhone.services.sharing.sharedFiles[0].content;
  newPhone = await createHeadlessDevice(server);
});

function restoreExport(device) {
  device.services.documents.setDocument({ content: exportText });
  return device.dispatch(restoreFromFile());
}

async function deleteCloudStep() {
  await oldPhone.dispatch(deleteRecord('step', oldPhone.select(selectSteps)[0].id));
  await oldPhone.runSync();
}

async function linkNewPhone() {
  await newPhone.signIn();
  await newPhone.runSync();
}

describe('a step that the account deleted before the restore', () => {
  beforeEach(async () => {
    await deleteCloudStep();
    await restoreExport(newPhone);
  });

  it('survives linking the account', async () => {
    await linkNewPhone();

    expect(listStepTitles(newPhone)).toEqual([SAMPLE_STEP.data.title]);
  });

  it('keeps its references', async () => {
    await linkNewPhone();

    const { step, profile, driveSession, route } = newPhone.select(selectEntities);
    expect([profile[0].activeStepId, driveSession[0].stepId, route[0].stepId]).toEqual(
      Array(3).fill(step[0].id),
    );
  });

  it('keeps an edit made after the restore', async () => {
    await newPhone.editRecord(SAMPLE_STEP, { title: 'Mill Bridge' });

    await linkNewPhone();

    expect(listStepTitles(newPhone)).toEqual(['Mill Bridge']);
  });

  it('keeps its reflection draft', async () => {
    const draft = { comfort: 3, note: 'Windy' };
    await newPhone.dispatch(saveReflectionDraft(SAMPLE_STEP.id, draft));

    await linkNewPhone();

    const [step] = newPhone.select(selectSteps);
    expect(newPhone.select(state => selectReflectionDraft(state, step.id))).toEqual(draft);
  });

  it('does not replace an active step that a later page delivers', async () => {
    const otherStep = { ...SAMPLE_STEP, id: '99999999-9999-4999-8999-999999999999' };
    await oldPhone.editRecord(otherStep, otherStep.data);
    await oldPhone.dispatch(updateProfile({ activeStepId: otherStep.id }));
    await oldPhone.runSync();

    await linkNewPhone();

    expect(newPhone.select(selectProfile).activeStepId).toBe(otherStep.id);
  });

  it('reaches the other phones', async () => {
    await linkNewPhone();

    await oldPhone.runSync();

    expect(listStepTitles(oldPhone)).toEqual([SAMPLE_STEP.data.title]);
  });

  it('is not duplicated when another phone restored it too', async () => {
    await restoreExport(oldPhone);
    await oldPhone.runSync();

    await linkNewPhone();

    expect(newPhone.select(selectSteps)).toEqual(oldPhone.select(selectSteps));
  });

  it('survives when the account also deleted a restored copy', async () => {
    await restoreExport(oldPhone);
    await deleteCloudStep();

    await linkNewPhone();

    expect(listStepTitles(newPhone)).toEqual([SAMPLE_STEP.data.title]);
  });

  it('survives a restart between two pages of the first pull', async () => {
    const { network } = newPhone.services;
    await newPhone.signIn();
    // Each sync pulls one page and then fails.
    for (let attempt = 0; attempt < SAMPLE_RECORDS.length; attempt++) {
      interceptNextResponse(newPhone, 'GET', () => network.setOnline(false));
      await newPhone.runSync();
      await newPhone.restartApp();
      network.setOnline(true);
    }

    await newPhone.runSync();

    expect(listStepTitles(newPhone)).toEqual([SAMPLE_STEP.data.title]);
  });

  it('stays deleted when the user deletes it before linking', async () => {
    await newPhone.dispatch(deleteRecord('step', SAMPLE_STEP.id));

    await linkNewPhone();

    expect(listStepTitles(newPhone)).toEqual([]);
  });
});

it('keeps a restored route and its note when route sync is switched on later', async () => {
  const key = generateRouteKey();
  await oldPhone.dispatch(registerRouteKey(key));
  await oldPhone.dispatch(deleteRoute(SAMPLE_ROUTE.id));
  await oldPhone.runSync();
  await restoreExport(newPhone);
  await linkNewPhone();

  await newPhone.dispatch(recoverRouteKey(key));
  await newPhone.runSync();

  const { route, mapNote } = newPhone.select(selectEntities);
  expect(route).toMatchObject([{ name: SAMPLE_ROUTE.data.name }]);
  expect(mapNote).toMatchObject([{ routeId: route[0].id }]);
});

it('keeps a step restored on a linked phone that has not pulled its deletion', async () => {
  await linkNewPhone();
  await deleteCloudStep();

  await restoreExport(newPhone);
  await newPhone.runSync();

  expect(listStepTitles(newPhone)).toEqual([SAMPLE_STEP.data.title]);
});

it('applies a deletion made after the restore has synced', async () => {
  await restoreExport(newPhone);
  await linkNewPhone();

  await deleteCloudStep();
  await newPhone.runSync();

  expect(listStepTitles(newPhone)).toEqual([]);
});

it('applies a deletion made after a restore that changed nothing', async () => {
  jest.useFakeTimers();
  await oldPhone.runSync();
  await linkNewPhone();
  const stopAutoSync = startAutoSync(newPhone.getStore(), newPhone.services);
  await restoreExport(newPhone);
  await jest.advanceTimersByTimeAsync(1000);
  await restoreExport(newPhone);
  await jest.advanceTimersByTimeAsync(1000);
  stopAutoSync();

  await deleteCloudStep();
  await newPhone.runSync();

  expect(listStepTitles(newPhone)).toEqual([]);
});
