import { addEventListener, configure } from '@react-native-community/netinfo';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it('turns the reachability probe off once, before the first subscription', () => {
  network.subscribe(jest.fn());
  network.subscribe(jest.fn());

  expect(configure).toHaveBeenCalledTimes(1);
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

it.each([
  { isConnected: true, isOnline: true },
  { isConnected: null, isOnline: true },
  { isConnected: false, isOnline: false },
])('maps isConnected $isConnected to isOnline $isOnline', ({ isConnected, isOnline }) => {
  const listener = jest.fn();
  network.subscribe(listener);

  addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(isOnline);
});
