import { v4 as createUuid } from 'uuid';

import { HttpError } from './HttpError';
import { createRecordLog } from './recordLog';

const CODE_LIFETIME_MS = 10 * 60_000;
const RESEND_INTERVAL_MS = 60_000;
const MAX_FAILED_ATTEMPTS = 5;

function parseEmail(text) {
  const email = text.trim().toLowerCase();
  if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)) {
    throw new HttpError(400, 'invalid_email', { field: 'email' });
  }
  return email;
}

function createAccount(email) {
  return {
    accountId: createUuid(),
    email,
    createdAt: new Date().toISOString(),
    tokens: [],
    progress: createRecordLog(),
    routes: createRecordLog(),
  };
}

export function findAccount(state, token) {
  return Object.values(state.accountsByEmail).find(account => account.tokens.includes(token));
}

export function requireAccount(state, token) {
  const account = findAccount(state, token);
  if (!account) {
    throw new HttpError(401, 'unauthorized');
  }
  return account;
}

/** @returns {import('./createFakeServer').Endpoints} */
export function createAuthEndpoints(state) {
  return {
    'POST /auth/request-code': ({ body }) => {
      const email = parseEmail(body.email);
      const waitMs = state.codesByEmail[email]?.sentAtMs + RESEND_INTERVAL_MS - Date.now();
      if (waitMs > 0) {
        throw new HttpError(429, 'rate_limited', { retryAfterS: Math.ceil(waitMs / 1000) });
      }
      const code = String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
      state.codesByEmail[email] = { code, sentAtMs: Date.now(), failedAttemptCount: 0 };
      return new Response(null, { status: 202 });
    },

    'POST /auth/verify': ({ body }) => {
      const email = parseEmail(body.email);
      const issued = state.codesByEmail[email];
      if (!issued || Date.now() - issued.sentAtMs > CODE_LIFETIME_MS) {
        throw new HttpError(400, 'code_expired', { field: 'code' });
      }
      if (issued.failedAttemptCount >= MAX_FAILED_ATTEMPTS) {
        throw new HttpError(429, 'too_many_attempts');
      }
      if (body.code !== issued.code) {
        issued.failedAttemptCount += 1;
        throw new HttpError(400, 'invalid_code', { field: 'code' });
      }

      delete state.codesByEmail[email];
      state.accountsByEmail[email] ??= createAccount(email);
      const { accountId, tokens } = state.accountsByEmail[email];
      const token = createUuid();
      tokens.push(token);
      return { token, accountId };
    },

    'DELETE /auth/session': ({ token }) => {
      const account = requireAccount(state, token);
      account.tokens = account.tokens.filter(candidate => candidate !== token);
    },

    'DELETE /auth/other-sessions': ({ token }) => {
      requireAccount(state, token).tokens = [token];
    },
  };
}
