import { createFakeServer } from '../../dev/fakeServer/createFakeServer';
import { createSampleHistory } from '../../dev/sampleData/createSampleHistory';
import { SAMPLE_RECORDS, SAMPLE_ROUTE, SAMPLE_STEP } from '../../dev/sampleData/sampleRecords';
import {
  createHeadlessDevice,
  createSyncedDevice,
  EMAIL,
  syncInOrder,
} from '../../dev/testing/headlessDevice';
import { generateRouteKey } from '../sync/routeKey';
import { selectAccountState } from './accountSelectors';
import {
  restoreFromFile,
  restoreEncryptedRecords,
  shareCloudExport,
  shareLocalExport,
} from './dataExport';
import { commitChanges, updateProfile } from './records';
import { registerRouteKey } from './routeSync';
import { selectProfile, selectRoutes, selectSteps } from './selectors';

const selectEntities = state => state.entities;

let server;
let phone;
let newPhone;

beforeEach(async () => {
  server = createFakeServer();
  phone = await createSyncedDevice(server, SAMPLE_RECORDS);
  await phone.dispatch(
    updateProfile({
      goals: ['A'],
      activeStepId: SAMPLE_STEP.id,
      createdAt: '2026-01-01T00:00:00.000Z',
    }),
  );
  newPhone = await createHeadlessDevice(server);
});

async function exportText(shareExport = shareLocalExport) {
  await phone.dispatch(shareExport());
  return phone.services.sharing.sharedFiles.at(-1).content;
}

function restoreText(device, content) {
  device.services.documents.setDocument({ content });
  return device.dispatch(restoreFromFile());
}

function deleteAll(types) {
  const entities = phone.select(selectEntities);
  const records = types.flatMap(type =>
    entities[type].map(({ id }) => ({ type, id, deleted: true })),
  );
  return phone.dispatch(commitChanges({ records }));
}

it("exports a step's derived fields", async () => {
  const { records } = JSON.parse(await exportText());

  expect(records.find(({ type }) => type === 'step').data).toMatchObject({
    status: 'completed',
    attempts: 0,
    completedAt: expect.any(String),
  });
});

it.each([
  ['unchanged', text => text],
  ['with a byte-order mark', text => `\ufeff${text}`],
  ['with CRLF', text => `${text}\n`.replaceAll('\n', '\r\n')],
  ['with tabs', text => JSON.stringify(JSON.parse(text), null, '\t')],
  ['with local times', text => text.replaceAll('05T09:00:00.000Z', '05 14:30:00+05:30')],
  ['on one line', text => JSON.stringify(JSON.parse(text))],
])('restores equal data from a file saved %s', async (_, saveAgain) => {
  await phone.dispatch(commitChanges({ records: createSampleHistory({ dayCount: 7 }) }));

  await restoreText(newPhone, saveAgain(await exportText()));

  expect(newPhone.select(selectEntities)).toEqual(phone.select(selectEntities));
});

it.each([
  ['not_json', () => ''],
  ['not_json', text => text.slice(0, -20)],
  ['wrong_format', () => 'null'],
  ['wrong_format', () => '{"records": []}'],
  ['newer_format', text => text.replace('"formatVersion": 1', '"formatVersion": 2')],
  ['invalid_record', text => text.replace('"order": 0', '"order": "first"')],
  ['invalid_record', text => text.replace('"records": [', '"records": [null,')],
  [
    'record_too_large',
    text =>
      text
        .replace('"order": 0', `"order": 0, "extra": "${'a'.repeat(20_000)}"`)
        .replace(/"order": (".*")/, '$&, "extra": $1'),
  ],
  ['wrong_encoding', text => Buffer.from(text, 'utf16le').toString()],
  ['wrong_encoding', text => text.replace('é', '\ufffd')],
])('reports %s and changes nothing (%#)', async (code, damageText) => {
  const text = damageText(await exportText());

  await expect(restoreText(newPhone, text)).rejects.toMatchObject({ code });

  expect(await newPhone.services.database.query('SELECT * FROM records')).toEqual([]);
});

it('refuses an oversized file without reading it', async () => {
  newPhone.services.documents.setDocument({ content: '', sizeBytes: 65 * 1024 * 1024 });
  newPhone.services.documents.setFailing(true);

  await expect(newPhone.dispatch(restoreFromFile())).rejects.toMatchObject({ code: 'too_large' });
});

it('does not overwrite a newer edit', async () => {
  const text = await exportText();
  await phone.editRecord(SAMPLE_STEP, { title: 'Mill Bridge' });

  await restoreText(phone, text);

  expect(phone.select(selectSteps)).toMatchObject([{ title: 'Mill Bridge' }]);
});

it('imports no account state', async () => {
  await phone.dispatch(registerRouteKey(generateRouteKey()));

  await restoreText(newPhone, await exportText());

  expect(newPhone.select(selectAccountState)).toEqual({});
});

it('joins the goals of a phone that was onboarded separately', async () => {
  await newPhone.dispatch(updateProfile({ goals: ['B'], createdAt: '2027-01-01T00:00:00.000Z' }));

  await restoreText(newPhone, await exportText());

  expect(newPhone.select(selectProfile).goals).toEqual(['B', 'A']);
});

describe('a record deleted since the export', () => {
  let text;

  beforeEach(async () => {
    text = await exportText();
    await deleteAll(['step', 'route', 'mapNote']);
    await restoreText(phone, text);
  });

  it('comes back under a new id, with its references remapped', () => {
    const { profile, step, driveSession, route, mapNote } = phone.select(selectEntities);

    expect(step[0].id).not.toBe(SAMPLE_STEP.id);
    expect(profile[0].activeStepId).toBe(step[0].id);
    expect(driveSession[0].stepId).toBe(step[0].id);
    expect(route[0].stepId).toBe(step[0].id);
    expect(mapNote[0].routeId).toBe(route[0].id);
  });

  it('is not duplicated by a second restore', async () => {
    expect(await restoreText(phone, text)).toMatchObject({ changedCount: 0 });
  });

  it.each(['older', 'newer'])('is not duplicated by two files, the %s first', async first => {
    const texts = [text, await exportText()];

    for (const content of first === 'older' ? texts : texts.reverse()) {
      await restoreText(newPhone, content);
    }

    expect(newPhone.select(selectEntities)).toEqual(phone.select(selectEntities));
  });

  it('comes back after a second deletion', async () => {
    await deleteAll(['step']);

    await restoreText(phone, text);

    const { step, driveSession } = phone.select(selectEntities);
    expect(step.map(({ id }) => id)).toEqual([driveSession[0].stepId]);
  });

  it('reaches the other phones', async () => {
    const tablet = await createSyncedDevice(server);

    await syncInOrder(phone, tablet);

    const { step, driveSession } = phone.select(selectEntities);
    expect(tablet.select(selectEntities)).toMatchObject({ step, driveSession });
  });
});

describe('a cloud export', () => {
  const key = generateRouteKey();
  let text;

  beforeEach(async () => {
    await phone.dispatch(registerRouteKey(key));
    await phone.runSync();
    text = await exportText(shareCloudExport);
  });

  it('restores progress', async () => {
    await restoreText(newPhone, text);

    expect(newPhone.select(selectSteps)).toEqual(phone.select(selectSteps));
  });

  it('restores routes with the key in the keychain', async () => {
    await deleteAll(['route']);

    await restoreText(phone, text);

    expect(phone.select(selectRoutes)).toHaveLength(1);
  });

  it('restores without missingRecords, which older files lack', async () => {
    const olderText = JSON.stringify({ ...JSON.parse(text), missingRecords: undefined });

    expect(await restoreText(phone, olderText)).toMatchObject({ missingCount: 0 });
  });

  it('includes a route that the server lost and this phone has', async () => {
    server.removeBlob(EMAIL, SAMPLE_ROUTE);

    const { encryptedRecords, missingRecords } = JSON.parse(await exportText(shareCloudExport));

    expect(encryptedRecords.map(({ id }) => id)).toContain(SAMPLE_ROUTE.id);
    expect(missingRecords).toEqual([]);
  });

  it('includes a lost route once the phone that has it has synced', async () => {
    server.removeBlob(EMAIL, SAMPLE_ROUTE);
    const tablet = await createSyncedDevice(server);
    expect(await tablet.dispatch(shareCloudExport())).toEqual({ missingCount: 1 });

    await phone.runSync();

    expect(await tablet.dispatch(shareCloudExport())).toEqual({ missingCount: 0 });
  });

  it('tells a damaged ciphertext from a wrong key', async () => {
    const result = await restoreText(
      newPhone,
      text.replaceAll('"ciphertext": "A', '"ciphertext": "B'),
    );
    const restoreWithKey = value => newPhone.dispatch(restoreEncryptedRecords(value, result));

    await expect(restoreWithKey(key)).rejects.toMatchObject({ code: 'invalid_ciphertext' });
    await expect(restoreWithKey(generateRouteKey())).rejects.toMatchObject({ code: 'wrong_key' });
  });

  it('restores routes with an entered recovery key', async () => {
    const result = await restoreText(newPhone, text);

    await newPhone.dispatch(restoreEncryptedRecords(key, result));

    expect(newPhone.select(selectRoutes)).toEqual(phone.select(selectRoutes));
  });
});
