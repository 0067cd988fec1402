import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

/** Returns the values that a subscriber receives when NetInfo emits `states`. */
function collectReportedValues(states) {
  const reportedValues = [];
  createConnectivity().subscribe(isConnected => reportedValues.push(isConnected));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(state => emitState(state));
  return reportedValues;
}

test('reports the initial state and each change', () => {
  const states = [{ isConnected: false }, { isConnected: true }, { isConnected: false }];

  expect(collectReportedValues(states)).toEqual([false, true, false]);
});

test('ignores an event that does not change isConnected', () => {
  const states = [
    { type: 'wifi', isConnected: true },
    { type: 'cellular', isConnected: true },
  ];

  expect(collectReportedValues(states)).toEqual([true]);
});

test('reports an unknown state as connected', () => {
  expect(collectReportedValues([{ isConnected: null }])).toEqual([true]);
});

test('reports a link as connected when the platform has not validated it', () => {
  const states = [{ isConnected: true, isInternetReachable: false }];

  expect(collectReportedValues(states)).toEqual([true]);
});

test('disables the reachability probe', () => {
  createConnectivity();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('removes the NetInfo listener on unsubscribe', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createConnectivity().subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalled();
});
