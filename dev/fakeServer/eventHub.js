import { findAccount } from './authEndpoints';

const NORMAL_CLOSE_CODE = 1000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Serves /sync/events with objects that have the WebSocket members that the app uses. */
export function createEventHub(state) {
  const tokensBySocket = new Map();

  async function emitEvent(socket, handlerName, event) {
    // A WebSocket never calls a handler synchronously.
    await Promise.resolve();
    socket[handlerName]?.(event);
  }

  function sendMessage(socket, type) {
    emitEvent(socket, 'onmessage', { data: JSON.stringify({ type }) });
  }

  function openWebSocket({ isReachable }) {
    const socket = {
      send(message) {
        const { token } = JSON.parse(message);
        if (findAccount(state, token)) {
          tokensBySocket.set(socket, token);
          sendMessage(socket, 'ready');
        } else {
          socket.close(UNAUTHORIZED_CLOSE_CODE);
        }
      },
      close(code = NORMAL_CLOSE_CODE) {
        tokensBySocket.delete(socket);
        emitEvent(socket, 'onclose', { code });
      },
    };
    emitEvent(socket, isReachable ? 'onopen' : 'onclose', {});
    return socket;
  }

  function publishEvent(senderToken) {
    const { tokens } = findAccount(state, senderToken);
    for (const [socket, token] of tokensBySocket) {
      if (token !== senderToken && tokens.includes(token)) {
        sendMessage(socket, 'changed');
      }
    }
  }

  return { openWebSocket, publishEvent };
}
