import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import { advanceUi } from './renderApp';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<BackListener>();

// BackHandler has no effect under the iOS preset. The spy lets both presets run the same test.
beforeEach(() => {
  listeners.clear();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** As on Android, an open modal receives the event; otherwise the listeners do, newest first. */
function dispatchBackEvent(): boolean {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  if (modal) {
    fireEvent(modal, 'requestClose');
    return true;
  }
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  return [...listeners].reverse().some((listener) => listener(event));
}

/** Presses the system back button. Resolves with false when Android would leave the app. */
export async function pressAndroidBack(): Promise<boolean> {
  let isHandled = false;
  act(() => {
    isHandled = dispatchBackEvent();
  });
  await advanceUi();
  return isHandled;
}
