import { requireAccount } from './authEndpoints';
import { listLiveRecords, listMissingRecords } from './recordLog';

function describeAccount({ accountId, email, createdAt, tokens, routeKeyId }) {
  return { accountId, email, createdAt, otherSessionCount: tokens.length - 1, routeKeyId };
}

/** @returns {import('./createFakeServer').Endpoints} */
export function createAccountEndpoints(state) {
  return {
    'GET /account': ({ token }) => describeAccount(requireAccount(state, token)),

    'DELETE /account': ({ token }) => {
      const { email } = requireAccount(state, token);
      delete state.accountsByEmail[email];
      delete state.codesByEmail[email];
    },

    'GET /export': ({ token }) => {
      const account = requireAccount(state, token);
      const missingRecords = listMissingRecords(account.routes);
      if (missingRecords.length > 0) {
        account.routes.revisionsByCursor = {};
      }
      return {
        format: 'layby-export',
        formatVersion: 1,
        exportedAt: new Date().toISOString(),
        account: describeAccount(account),
        records: listLiveRecords(account.progress),
        encryptedRecords: listLiveRecords(account.routes),
        missingRecords,
      };
    },
  };
}
