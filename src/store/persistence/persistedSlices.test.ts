import { buildDilemma } from '../../../dev/testing/builders';
import { advanceTime, launchApp, launchOnboardedApp } from '../../../dev/testing/testApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import {
  confirmSpoiler,
  dismissStorageFailure,
  selectHasStorageFailure,
  selectIsSpoilerCovered,
  selectLocale,
  selectThemePreference,
  setLocale,
  setThemePreference,
} from '..';

jest.useFakeTimers();

describe('preferences', () => {
  it.each([
    [['kk', 'ru', 'en'], 'ru'],
    [['de'], 'en'],
  ])('selects the first supported device language of %j', async (languageCodes, expectedLocale) => {
    const app = await launchApp({ device: createTestDevice({ languageCodes }) });
    expect(app.select(selectLocale)).toBe(expectedLocale);
  });

  it('restores the locale and the theme after a restart', async () => {
    const app = await launchApp();
    app.dispatch(setLocale('ru'));
    app.dispatch(setThemePreference('light'));
    await advanceTime();
    const { select } = await launchApp(app);
    expect([select(selectLocale), select(selectThemePreference)]).toEqual(['ru', 'light']);
  });

  it('keeps a valid field when the other is invalid', async () => {
    const device = createTestDevice({ languageCodes: ['ru'] });
    device.storedItems.set('preferences', '{"version":1,"data":{"locale":"xx","theme":"dark"}}');
    const { select } = await launchApp({ device });
    expect([select(selectLocale), select(selectThemePreference)]).toEqual(['ru', 'dark']);
  });

  it('sends a locale chosen offline when the network returns', async () => {
    const app = await launchOnboardedApp();
    app.device.setOnline(false);
    app.dispatch(setLocale('ru'));
    await advanceTime();
    app.device.setOnline(true);
    await advanceTime();
    expect(app.getServerUser().locale).toBe('ru');
  });

  it('reports a failed write until it is dismissed', async () => {
    const app = await launchApp();
    app.device.faults.isStorageFull = true;
    app.dispatch(setThemePreference('dark'));
    await advanceTime();
    expect(app.select(selectHasStorageFailure)).toBe(true);
    app.dispatch(dismissStorageFailure());
    expect(app.select(selectHasStorageFailure)).toBe(false);
  });
});

describe('spoilers', () => {
  const dilemma = buildDilemma({ spoiler: true });

  it('remembers a confirmation after a restart', async () => {
    const app = await launchOnboardedApp();
    expect(app.select(selectIsSpoilerCovered, dilemma)).toBe(true);
    app.dispatch(confirmSpoiler(dilemma));
    await advanceTime();
    expect((await launchApp(app)).select(selectIsSpoilerCovered, dilemma)).toBe(false);
  });

  it('does not cover an answered dilemma', async () => {
    const app = await launchOnboardedApp();
    await app.chooseOption('dilemma-1-a');
    expect(app.select(selectIsSpoilerCovered, dilemma)).toBe(false);
  });
});
