import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it("disables NetInfo's reachability requests", () => {
  createNetworkService();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const onChange = jest.fn();
  createNetworkService().watchConnectivity(onChange);

  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isConnected, isInternetReachable: false });

  expect(onChange).toHaveBeenCalledWith(expectedIsOnline);
});

it('unsubscribes when the watcher is stopped', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);

  const stopWatch = createNetworkService().watchConnectivity(jest.fn());
  stopWatch();

  expect(unsubscribe).toHaveBeenCalled();
});
