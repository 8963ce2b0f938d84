import { fireEvent, screen } from '@testing-library/react-native';

import { pressAndroidBack } from '../../../dev/testing/androidBack';
import { launchAnsweredApp, openTab } from '../../../dev/testing/playerActions';
import {
  advanceUi,
  fillField,
  pressButton,
  renderApp,
  renderOnboardedApp,
} from '../../../dev/testing/renderApp';

const EMAIL = 'player@example.com';
const CODE_LABEL = 'Six-digit code';

async function renderEmailStep() {
  const app = await renderOnboardedApp();
  await openTab('Settings');
  await pressButton('Link an e-mail');
  return app;
}

async function requestCode(email = EMAIL) {
  await fillField('E-mail', email);
  await pressButton('Send code');
}

async function renderCodeStep() {
  const app = await renderEmailStep();
  await requestCode();
  return { ...app, code: app.server.getEmailCode(EMAIL) };
}

async function enterCode(text: string) {
  await fillField(CODE_LABEL, text);
  await advanceUi();
}

function getError() {
  return screen.getByRole('alert');
}

describe('the e-mail step', () => {
  it.each(['', 'player', 'player@example'])('rejects the address "%s"', async (email) => {
    const { server } = await renderEmailStep();
    await requestCode(email);
    expect(getError()).toHaveTextContent('Enter an address like name@example.com.');
    expect(server.database.emailCodes).toEqual([]);
  });

  it('clears the error when the address is edited', async () => {
    await renderEmailStep();
    await requestCode('player');
    await fillField('E-mail', EMAIL);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('ignores the letter case and the surrounding spaces of the address', async () => {
    await renderEmailStep();
    await requestCode(' Player@Example.COM ');
    expect(screen.getByText(/We sent a code to player@example\.com\./)).toBeOnTheScreen();
  });

  it('keeps the address and reports that SMTP is unavailable', async () => {
    const { server } = await renderEmailStep();
    server.injectFault({ type: 'error', code: 'mailUnavailable' }, { route: 'POST /auth/email' });
    await requestCode();
    expect(getError()).toHaveTextContent(/We couldn’t send the e-mail/);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  it('reports that the device is offline', async () => {
    const { setOnline } = await renderEmailStep();
    await setOnline(false);
    await requestCode();
    expect(getError()).toHaveTextContent(/You’re offline/);
  });

  it('continues with the submitted address when the field changes during the request', async () => {
    const { server, getServerUser } = await renderEmailStep();
    server.injectFault({ type: 'delay', delayMs: 2000 }, { route: 'POST /auth/email/request' });
    await requestCode();
    await fillField('E-mail', `${EMAIL}m`);
    await advanceUi(2000);
    await enterCode(server.getEmailCode(EMAIL));
    expect(getServerUser().email).toBe(EMAIL);
  });

  it('accepts the first code when the same address is submitted during the cooldown', async () => {
    const { code, getServerUser } = await renderCodeStep();
    await pressButton('Use another address');
    await pressButton('Send code');
    await enterCode(code);
    expect(getServerUser().email).toBe(EMAIL);
  });
});

describe('the code step', () => {
  it('submits a pasted code with spaces and returns to Settings', async () => {
    const { code } = await renderCodeStep();
    await enterCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it.each(['00', '000000'])(
    'replaces the digits "%s" with a code pasted after them',
    async (digits) => {
      const { code, getServerUser } = await renderCodeStep();
      await enterCode(digits);
      fireEvent.changeText(screen.getByLabelText(CODE_LABEL), digits + code);
      await advanceUi();
      expect(getServerUser().email).toBe(EMAIL);
    },
  );

  it('does not submit an incomplete code', async () => {
    const { server } = await renderCodeStep();
    await enterCode('123');
    await pressButton('Sign in');
    expect(getError()).toHaveTextContent('Enter all six digits.');
    expect(server.listRequests('POST /auth/email/verify')).toEqual([]);
  });

  it('reports a wrong code', async () => {
    await renderCodeStep();
    await enterCode('000000');
    expect(getError()).toHaveTextContent(/That code isn’t right/);
  });

  it('reports an expired code', async () => {
    const { code } = await renderCodeStep();
    jest.setSystemTime(Date.now() + 11 * 60_000);
    await enterCode(code);
    expect(getError()).toHaveTextContent(/That code no longer works/);
  });

  it('counts down by the system clock, which also advances in the background', async () => {
    await renderCodeStep();
    jest.setSystemTime(Date.now() + 44_000);
    await advanceUi(1000);
    expect(screen.getByRole('button', { name: 'New code in 15 s' })).toBeDisabled();
  });

  it('sends a new code after the cooldown and restarts the countdown', async () => {
    const { server } = await renderCodeStep();
    await advanceUi(60_000);
    await pressButton('Send a new code');
    expect(server.database.emailCodes).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'New code in 60 s' })).toBeDisabled();
  });

  it('stays on Settings when Android back is pressed during the verification', async () => {
    const { server, code } = await renderCodeStep();
    server.injectFault({ type: 'delay', delayMs: 3000 }, { route: 'POST /auth/email/verify' });
    await enterCode(code);
    await pressAndroidBack();
    await advanceUi(3000);
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });
});

describe('sign-in from Welcome', () => {
  it('opens Home with the answers of the account', async () => {
    const { server, signIn } = await launchAnsweredApp(['dilemma-1-a']);
    await signIn(EMAIL);
    jest.setSystemTime(Date.now() + 60_000);
    await renderApp({ server });
    await pressButton('Sign in with e-mail');
    await requestCode();
    await enterCode(server.getEmailCode(EMAIL));
    expect(screen.getByLabelText(/Name of title-1.*1 of 2 answered/)).toBeOnTheScreen();
  });

  it('returns to Welcome after a restart before the verification', async () => {
    const app = await renderApp();
    await pressButton('Sign in with e-mail');
    await requestCode();
    await renderApp(app);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });
});
