import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';
import { View, type Role } from 'react-native';
import { createApp } from '../../src/App';
import { advanceTime, createTestApp, launchOnboardedApp } from './testApp';

type TestAppOptions = Parameters<typeof createTestApp>[0];

/** Longer than a stack transition or a sheet animation, and shorter than the life of a toast. */
const TRANSITION_DURATION_MS = 600;

let unmountRenderedApp: (() => void) | undefined;

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  unmountRenderedApp = undefined;
  jest.clearAllTimers();
});

/** Advances the fake timers and renders the resulting updates. */
export async function advanceUi(durationMs = TRANSITION_DURATION_MS): Promise<void> {
  // Effects run when `act` ends, so the first call starts the timers that the second one advances.
  await act(() => advanceTime());
  await act(() => advanceTime(durationMs));
}

/** Presses the only accessible element with `role` and `name`, and lets its transition finish. */
export async function pressElement(role: Role, name: string | RegExp): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceUi();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement('button', name);
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceUi(0);
}

/**
 * Renders the real `App` as a new process, by default on a fresh installation. Passing the result
 * of `renderApp` or `launchOnboardedApp` as `options` restarts on the same device and server.
 */
export async function renderApp(options?: TestAppOptions) {
  unmountRenderedApp?.();
  const { server, device, services, getServerUser, listServerVotes } = createTestApp(options);
  let isRunning = true;
  const httpAdapter: AxiosAdapter = (request) =>
    isRunning ? server.httpAdapter(request) : new Promise(() => undefined);

  const { adapters, config } = services;
  const App = createApp({ adapters, config, httpAdapter, Gradient: View });
  const { rerender, unmount } = render(<App />, { wrapper: View });
  unmountRenderedApp = () => {
    isRunning = false;
    unmount();
  };
  await advanceUi();

  /** Changes the device's connectivity and lets the app react. */
  async function setOnline(isOnline: boolean) {
    act(() => device.setOnline(isOnline));
    await advanceUi();
  }

  /** Delivers `url` to the running app, such as `understudy://dilemma/dilemma-1`. */
  async function openUrl(url: string) {
    act(() => device.openUrl(url));
    await advanceUi();
  }

  /** Mounts the app again in the same process, as Android does when it recreates the activity. */
  async function remountApp() {
    rerender(<App key="remounted" />);
    await advanceUi();
  }

  return { server, device, getServerUser, listServerVotes, setOnline, openUrl, remountApp };
}

/** Renders Home for a new anonymous account. */
export async function renderOnboardedApp(options?: TestAppOptions) {
  return renderApp(await launchOnboardedApp(options));
}
