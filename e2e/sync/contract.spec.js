import { expect, test } from '@playwright/test';

import { createFakeServer } from '../../dev/fakeServer/createFakeServer';
import { SAMPLE_REFLECTION, SAMPLE_ROUTE, SAMPLE_STEP } from '../../dev/sampleData/sampleRecords';
import { createEmailAddress } from '../support/inbox';
import { callApi, createSyncRecord, GO_SERVER, openApiSession } from './apiSession';

const KEY_ID = 'a'.repeat(32);
const OTHER_KEY_ID = 'b'.repeat(32);
const STEP = createSyncRecord(SAMPLE_STEP, 1000);
const REFLECTION = createSyncRecord(SAMPLE_REFLECTION);
const ROUTE = createSyncRecord({ ...SAMPLE_ROUTE, data: { ciphertext: 'AQID' } });

const SERVERS = { 'the Go server': GO_SERVER, 'the in-memory server': createFakeServer() };

for (const [serverName, server] of Object.entries(SERVERS)) {
  test.describe(`sign-in on ${serverName}`, () => {
    let email;
    let code;

    const requestCode = address => callApi(server, 'POST /auth/request-code', { email: address });
    const verifyCode = value => callApi(server, 'POST /auth/verify', { email, code: value });

    test.beforeEach(async () => {
      email = createEmailAddress();
      await requestCode(` ${email.toUpperCase()} `);
      code = await server.getSignInCode(email);
    });

    test('refuses an invalid address', async () => {
      expect(await requestCode('sam')).toMatchObject({ status: 400, code: 'invalid_email' });
    });

    test('refuses a second request within a minute', async () => {
      const expected = { status: 429, code: 'rate_limited', retryAfterS: expect.any(Number) };

      expect(await requestCode(email)).toMatchObject(expected);
    });

    test('accepts a code once', async () => {
      expect(await verifyCode(code)).toMatchObject({ status: 200, token: expect.any(String) });
      expect(await verifyCode(code)).toMatchObject({ status: 400, code: 'code_expired' });
    });

    test('refuses the right code after five wrong ones', async () => {
      const wrongCode = code === '000000' ? '111111' : '000000';
      for (let attempt = 0; attempt < 5; attempt++) {
        expect(await verifyCode(wrongCode)).toMatchObject({ status: 400, code: 'invalid_code' });
      }

      expect(await verifyCode(code)).toMatchObject({ status: 429, code: 'too_many_attempts' });
    });
  });

  test.describe(`an account on ${serverName}`, () => {
    let session;

    const pushProgress = records => session.callApi('PUT /sync/progress', { records });
    const pullProgress = cursor =>
      session.callApi(cursor ? `GET /sync/progress?cursor=${cursor}` : 'GET /sync/progress');
    const registerKey = keyId => session.callApi('PUT /sync/routes/key', { keyId });
    const pushRoute = () =>
      session.callApi(`PUT /sync/routes?keyId=${KEY_ID}`, { records: [ROUTE] });

    test.beforeEach(async () => {
      session = await openApiSession(server);
      await pushProgress([STEP]);
      await registerKey(KEY_ID);
      await pushRoute();
    });

    test('merges a record field by field', async () => {
      const edited = {
        ...STEP,
        data: { ...STEP.data, title: 'Older', level: 5, futureField: 1 },
        versions: {
          ...STEP.versions,
          title: '000000000000999-00000000',
          level: '000000000001001-00000000',
          futureField: '000000000000001-00000000',
        },
      };

      await pushProgress([edited]);

      const { records } = await pullProgress();
      expect(records[0].data).toEqual({ ...STEP.data, level: 5, futureField: 1 });
    });

    test('keeps a tombstone, without content', async () => {
      await pushProgress([{ ...STEP, deleted: true }]);

      await pushProgress([createSyncRecord(SAMPLE_STEP)]);

      const { records } = await pullProgress();
      expect(records).toEqual([{ ...STEP, deleted: true, data: {}, versions: {} }]);
    });

    test('returns only the records after a cursor', async () => {
      const { cursor } = await pullProgress();

      await pushProgress([REFLECTION]);

      const expected = { records: [REFLECTION], hasMore: false, remainingCount: 0 };
      expect(await pullProgress(cursor)).toMatchObject(expected);
    });

    test('keeps the cursor when nothing changed', async () => {
      const { cursor } = await pullProgress();

      expect(await pullProgress(cursor)).toMatchObject({ records: [], cursor });
    });

    test('gives a repeated record a new revision', async () => {
      const { cursor } = await pullProgress();

      await pushProgress([STEP]);

      expect(await pullProgress(cursor)).toMatchObject({ records: [STEP] });
    });

    test('refuses an unknown cursor', async () => {
      expect(await pullProgress('unknown')).toMatchObject({ status: 410, code: 'cursor_unknown' });
    });

    test('refuses more than 200 records', async () => {
      expect(await pushProgress(Array(201).fill(STEP))).toMatchObject({ status: 400 });
    });

    test('rejects each bad record on its own', async () => {
      const invalidStep = { ...STEP, data: { ...STEP.data, level: 11 } };

      const { rejected } = await pushProgress([invalidStep, ROUTE, REFLECTION]);

      expect(rejected).toEqual([
        { id: STEP.id, code: 'invalid_record' },
        { id: ROUTE.id, code: 'unknown_type' },
      ]);
      expect(await pullProgress()).toMatchObject({ records: [STEP, REFLECTION] });
    });

    test('counts the length of text in code points', async () => {
      const pushTitle = title => pushProgress([{ ...STEP, data: { ...STEP.data, title } }]);

      expect((await pushTitle('🙂'.repeat(60))).rejected).toHaveLength(0);
      expect((await pushTitle('🙂'.repeat(61))).rejected).toHaveLength(1);
    });

    test('is hidden from another account', async () => {
      session = await openApiSession(server);

      expect(await pullProgress()).toMatchObject({ records: [] });
    });

    test('accepts only its own route key again', async () => {
      expect(await registerKey(KEY_ID)).toMatchObject({ status: 204 });
      expect(await registerKey(OTHER_KEY_ID)).toMatchObject({ status: 409 });
    });

    test('checks the route key before the cursor', async () => {
      const result = await session.callApi(`GET /sync/routes?keyId=${OTHER_KEY_ID}&cursor=unknown`);

      expect(result).toMatchObject({ status: 409, code: 'route_key_mismatch' });
    });

    test('refuses routes after they were deleted', async () => {
      await session.callApi('DELETE /sync/routes');

      expect(await pushRoute()).toMatchObject({ status: 409, code: 'route_key_mismatch' });
    });

    test('exports its records', async () => {
      expect(await session.callApi('GET /export')).toMatchObject({
        format: 'layby-export',
        formatVersion: 1,
        account: { accountId: session.accountId, email: session.email, routeKeyId: KEY_ID },
        records: [STEP],
        encryptedRecords: [ROUTE],
      });
    });

    test('revokes the calling token', async () => {
      await session.callApi('DELETE /auth/session');

      expect(await pullProgress()).toMatchObject({ status: 401, code: 'unauthorized' });
    });

    test('revokes only the other tokens', async () => {
      const newSession = await openApiSession(server, session.email);

      await newSession.callApi('DELETE /auth/other-sessions');

      expect(await pullProgress()).toMatchObject({ status: 401 });
      expect(await newSession.callApi('GET /account')).toMatchObject({ otherSessionCount: 0 });
    });

    test('stays deleted when its address registers again', async () => {
      await session.callApi('DELETE /account');

      const newSession = await openApiSession(server, session.email);

      expect(await pullProgress()).toMatchObject({ status: 401 });
      expect(await newSession.callApi('GET /sync/progress')).toMatchObject({ records: [] });
    });

    test("announces another auth session's change", async () => {
      const { token } = await openApiSession(server, session.email);
      const eventTypes = [];
      const socket = server.openWebSocket();
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = ({ data }) => eventTypes.push(JSON.parse(data).type);
      await expect.poll(() => eventTypes).toEqual(['ready']);

      await pushProgress([REFLECTION]);

      await expect.poll(() => eventTypes).toEqual(['ready', 'changed']);
      socket.close();
    });
  });
}
