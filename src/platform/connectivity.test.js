import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({addEventListener: jest.fn(), configure: jest.fn()}));

function collectReportedValues(networkStates) {
  const reportedValues = [];
  createConnectivity().subscribe(isOnline => reportedValues.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  networkStates.forEach(networkState => emitState(networkState));
  return reportedValues;
}

it('turns off the reachability probe', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('reports losing and regaining the connection', () => {
  expect(collectReportedValues([{isConnected: false}, {isConnected: true}])).toEqual([false, true]);
});

it('reports an unknown state as online', () => {
  expect(collectReportedValues([{isConnected: null}])).toEqual([true]);
});

it('ignores isInternetReachable, which is always false on iOS without the probe', () => {
  expect(collectReportedValues([{isConnected: true, isInternetReachable: false}])).toEqual([true]);
});

it('does not report a change of network type', () => {
  const networkStates = ['wifi', 'cellular'].map(type => ({type, isConnected: true}));

  expect(collectReportedValues(networkStates)).toEqual([true]);
});

it('returns the unsubscribe function of NetInfo', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);

  expect(createConnectivity().subscribe(jest.fn())).toBe(removeListener);
});
