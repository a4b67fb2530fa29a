/**
 * @typedef {object} Server
 * @property {(request: Request) => Promise<Response>} handleRequest
 * @property {(url: string) => WebSocket} [openWebSocket]
 */

/** @param {Server} [server] */
export function createFakeNetwork(server) {
  const requests = [];
  const sockets = [];
  const connectivityListeners = new Set();
  let isOnline = true;
  let delayMs = 0;
  let refusal = null;

  return {
    async fetch(request) {
      if (!isOnline || !server) {
        throw new TypeError('Network request failed');
      }
      requests.push(await describeRequest(request));
      if (delayMs > 0) {
        await waitForDelay(delayMs, request.signal);
      }
      if (refusal) {
        const body = { code: refusal.code, message: 'Simulated refusal' };
        return Response.json(body, { status: refusal.status });
      }
      return server.handleRequest(request);
    },
    openWebSocket(url) {
      if (!isOnline || !server?.openWebSocket) {
        return createFailedSocket();
      }
      const socket = server.openWebSocket(url);
      sockets.push(socket);
      return socket;
    },
    watchConnectivity(onChange) {
      connectivityListeners.add(onChange);
      onChange(isOnline);
      return () => connectivityListeners.delete(onChange);
    },

    requests,
    setOnline(value) {
      isOnline = value;
      if (!isOnline) {
        sockets.splice(0).forEach(socket => socket.close());
      }
      connectivityListeners.forEach(listener => listener(isOnline));
    },
    setDelayMs(value) {
      delayMs = value;
    },
    /** @param {{status: number, code: string} | null} value The error response to every request. */
    setRefusal(value) {
      refusal = value;
    },
  };
}

async function describeRequest(request) {
  const text = await request.clone().text();
  return {
    method: request.method,
    url: request.url,
    path: new URL(request.url).pathname,
    headers: Object.fromEntries(request.headers),
    body: text ? JSON.parse(text) : null,
  };
}

function waitForDelay(delayMs, signal) {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
    setTimeout(resolve, delayMs);
  });
}

/** A WebSocket whose connection attempt fails, with the close code for an abnormal closure. */
function createFailedSocket() {
  const socket = Object.assign(new EventTarget(), { send() {}, close() {} });
  const closeEvent = Object.assign(new Event('close'), { code: 1006 });
  Promise.resolve().then(() => {
    socket.onclose?.(closeEvent);
    socket.dispatchEvent(closeEvent);
  });
  return socket;
}
