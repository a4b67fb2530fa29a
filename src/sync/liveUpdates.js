import { getBackoffDelayMs } from './backoff';
import { readCredentials } from './secrets';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps a WebSocket to /sync/events open. Every message calls onChange, including the first,
 * which covers changes made while the socket was connecting.
 * @param {import('../services/types').Services} services
 * @returns {() => void} Closes the socket and stops reconnecting.
 */
export function watchRemoteChanges({ config, keychain, network }, onChange) {
  let currentSocket;
  let timeoutId;
  let failureCount = 0;

  function handleMessage() {
    failureCount = 0;
    onChange();
  }

  function handleClose({ code }) {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      // The resulting sync gets 401, which ends the auth session.
      onChange();
    }
    failureCount += 1;
    timeoutId = setTimeout(openSocket, getBackoffDelayMs(failureCount));
  }

  function openSocket() {
    const socket = network.openWebSocket(`${config.apiUrl.replace(/^http/, 'ws')}/sync/events`);
    socket.onopen = () =>
      readCredentials(keychain)
        .then(({ token }) => socket.send(JSON.stringify({ token })))
        .catch(() => socket.close());
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    currentSocket = socket;
  }

  openSocket();
  return () => {
    clearTimeout(timeoutId);
    currentSocket.onclose = null;
    currentSocket.close();
  };
}
