import NetInfo from '@react-native-community/netinfo';

function watchConnectivity(onChange) {
  // isConnected is null while the state is unknown, and a request is then worth attempting.
  return NetInfo.addEventListener(state => onChange(state.isConnected !== false));
}

/** @returns {import('../types').NetworkService} */
export function createNetworkService() {
  // By default NetInfo sends a request to a Google server every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetch: request => fetch(request),
    openWebSocket: url => new WebSocket(url),
    watchConnectivity,
  };
}
