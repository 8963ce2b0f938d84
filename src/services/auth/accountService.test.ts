import { advanceTime, launchApp, launchOnboardedApp } from '../../../dev/testing/testApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import {
  completeOnboarding,
  removeAnswer,
  requestEmailCode,
  saveDemographics,
  selectCountedAnswers,
  selectDemographics,
  selectEmail,
  selectIsCurator,
  selectSessionPhase,
  setLocale,
  startOnboarding,
  verifyEmailCode,
} from '../../store';

jest.useFakeTimers();

const EMAIL = 'player@example.com';
const CODE_COOLDOWN_MS = 60_000;

const listOptionIds = (app) =>
  app
    .select(selectCountedAnswers)
    .map(({ option }) => option.id)
    .sort();

async function requestCode(app) {
  await app.dispatch(requestEmailCode(EMAIL)).unwrap();
  return { email: EMAIL, code: app.server.getEmailCode(EMAIL) };
}

describe('first launch', () => {
  it('creates no account before the user continues', async () => {
    const app = await launchApp();
    expect(app.select(selectSessionPhase)).toBe('welcome');
    expect(app.server.database.users.size).toBe(0);
  });

  it('passes onboarding offline and creates the account when the network returns', async () => {
    const app = await launchApp({ device: createTestDevice({ isOnline: false }) });
    await app.dispatch(startOnboarding()).unwrap();
    await app.dispatch(completeOnboarding({ ageBand: '25-34', country: 'FR' })).unwrap();
    expect(app.select(selectSessionPhase)).toBe('ready');
    app.device.setOnline(true);
    await advanceTime();
    expect([...app.server.database.users.values()]).toMatchObject([
      { ageBand: '25-34', country: 'FR' },
    ]);
  });

  it('returns to onboarding after a restart during it', async () => {
    const app = await launchApp();
    await app.dispatch(startOnboarding()).unwrap();
    await advanceTime();
    expect((await launchApp(app)).select(selectSessionPhase)).toBe('onboarding');
  });

  it('uploads no vote to an account whose token could not be stored', async () => {
    const app = await launchApp();
    app.device.faults.isKeychainLocked = true;
    await app.dispatch(startOnboarding()).unwrap();
    await app.chooseOption('dilemma-1-a');
    expect(app.server.listRequests('PUT /votes')).toEqual([]);
  });
});

describe('e-mail sign-in', () => {
  it('links the account regardless of letter case and spaces', async () => {
    const app = await launchOnboardedApp();
    const { code } = await requestCode(app);
    const typedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
    await app
      .dispatch(verifyEmailCode({ email: ' Player@Example.com ', code: typedCode }))
      .unwrap();
    expect(app.select(selectEmail)).toBe(EMAIL);
  });

  it('rejects a wrong code with the server code', async () => {
    const app = await launchApp();
    await requestCode(app);
    const verification = app.dispatch(verifyEmailCode({ email: EMAIL, code: '000000' }));
    await expect(verification.unwrap()).rejects.toMatchObject({
      kind: 'server',
      code: 'codeInvalid',
    });
    expect(app.select(selectSessionPhase)).toBe('welcome');
  });

  it('reports an unavailable mail server', async () => {
    const app = await launchOnboardedApp();
    app.server.injectFault({ type: 'error', code: 'mailUnavailable' });
    await expect(requestCode(app)).rejects.toMatchObject({ code: 'mailUnavailable' });
  });

  it('requests the message in the current language', async () => {
    const app = await launchApp();
    await requestCode(app);
    app.dispatch(setLocale('ru'));
    await advanceTime(CODE_COOLDOWN_MS);
    await requestCode(app);
    expect(app.server.database.emailCodes.map(({ locale }) => locale)).toEqual(['en', 'ru']);
  });

  it('stays on Welcome after a restart when the code was never entered', async () => {
    const app = await launchApp();
    await requestCode(app);
    expect((await launchApp(app)).select(selectSessionPhase)).toBe('welcome');
  });
});

describe('a second phone', () => {
  let firstApp;
  beforeEach(async () => {
    firstApp = await launchOnboardedApp();
    await firstApp.dispatch(saveDemographics({ ageBand: '35-44', country: null })).unwrap();
    await firstApp.chooseOption('dilemma-1-a');
    await firstApp.chooseOption('dilemma-2-a');
    await firstApp.signIn(EMAIL);
    await advanceTime(CODE_COOLDOWN_MS);
  });

  const launchSecondApp = () => launchApp({ server: firstApp.server });

  it('gets the account after a sign-in from Welcome', async () => {
    firstApp.getServerUser().isCurator = true;
    const app = await launchSecondApp();
    await app.signIn(EMAIL);
    expect(app.select(selectSessionPhase)).toBe('ready');
    expect(listOptionIds(app)).toEqual(['dilemma-1-a', 'dilemma-2-a']);
    expect(app.select(selectDemographics).ageBand).toBe('35-44');
    expect(app.select(selectIsCurator)).toBe(true);
  });

  it('gets later changes and removals on a return to the foreground', async () => {
    const app = await launchSecondApp();
    await app.signIn(EMAIL);
    await firstApp.dispatch(removeAnswer('dilemma-2')).unwrap();
    await firstApp.chooseOption('dilemma-1-c');
    app.device.enterForeground();
    await advanceTime();
    expect(listOptionIds(app)).toEqual(['dilemma-1-c']);
  });

  it('merges its own answers, the newest per dilemma winning', async () => {
    const app = await launchOnboardedApp({ server: firstApp.server });
    for (const optionId of ['dilemma-1-b', 'dilemma-2-b', 'dilemma-3-b'])
      await app.chooseOption(optionId);
    await firstApp.chooseOption('dilemma-2-c');
    await app.signIn(EMAIL);
    expect(listOptionIds(app)).toEqual(['dilemma-1-b', 'dilemma-2-c', 'dilemma-3-b']);
  });

  it('does not replace the demographics of the account with its own unsent ones', async () => {
    const app = await launchOnboardedApp({ server: firstApp.server });
    app.server.primary.injectFault({ type: 'error', code: 'rateLimited' }, { count: 1 });
    await app.dispatch(saveDemographics({ ageBand: '18-24', country: 'ES' })).unwrap();
    await advanceTime();
    await app.signIn(EMAIL);
    expect(app.select(selectDemographics)).toEqual({ ageBand: '35-44', country: 'ES' });
  });

  it('signs in when the response to the verification is lost', async () => {
    const app = await launchSecondApp();
    app.server.injectFault({ type: 'dropResponse' }, { route: 'POST /auth/email/verify' });
    await app.signIn(EMAIL);
    expect(listOptionIds(app)).toHaveLength(2);
  });

  it('retries a failed download of the votes after the sign-in', async () => {
    const app = await launchSecondApp();
    app.server.injectFault({ type: 'refuseConnection' }, { route: 'GET /me/votes' });
    await app.signIn(EMAIL);
    app.server.clearFaults();
    await advanceTime(2_000);
    expect(listOptionIds(app)).toHaveLength(2);
  });
});
