import WebSocket from 'ws';

import { applyEdit } from '../../src/sync/localEdits';
import { createEmailAddress, waitForSignInCode } from '../support/inbox';

const codeCountsByEmail = new Map();

/** Waits for the next code that the SMTP inbox receives for email. */
export function readNextCode(email) {
  codeCountsByEmail.set(email, (codeCountsByEmail.get(email) ?? 0) + 1);
  return waitForSignInCode(email, codeCountsByEmail.get(email));
}

export const GO_SERVER = {
  handleRequest: request => fetch(request),
  openWebSocket: () => new WebSocket(`${process.env.API_URL.replace(/^http/, 'ws')}/sync/events`),
  getSignInCode: readNextCode,
};

export const createSyncRecord = (edit, nowMs = Date.now()) => applyEdit(undefined, edit, nowMs);

/** @param {string} endpoint 'METHOD /path?query' */
export async function callApi(server, endpoint, body, token) {
  const [method, path] = endpoint.split(' ');
  const headers = {
    ...(body && { 'Content-Type': 'application/json' }),
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  const url = `${process.env.API_URL}${path}`;
  const response = await server.handleRequest(
    new Request(url, { method, headers, body: JSON.stringify(body) }),
  );
  const text = await response.text();
  return { status: response.status, ...(text && JSON.parse(text)) };
}

/** Signs in without the app. */
export async function openApiSession(server, email = createEmailAddress()) {
  await callApi(server, 'POST /auth/request-code', { email });
  const code = await server.getSignInCode(email);
  const { token, accountId } = await callApi(server, 'POST /auth/verify', { email, code });
  return {
    accountId,
    email,
    token,
    callApi: (endpoint, body) => callApi(server, endpoint, body, token),
  };
}
