import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

it('notifies the listener only when the app becomes active', () => {
  const listener = jest.fn();
  lifecycle.subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(emitState);

  expect(listener).toHaveBeenCalledTimes(1);
});
