import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  createCatalogServer,
  getHeading,
  launchAnsweredApp,
  openTab,
  pressButtonSync,
  renderAnsweredApp,
} from '../../../dev/testing/playerActions';
import { advanceUi, pressButton, pressElement, renderApp } from '../../../dev/testing/renderApp';
import { darkColors, lightColors } from '../../theme/colors';

const SYNCED_TEXT = 'Everything is synced';

/** The account has answered `dilemma-1`. */
async function renderSettings(server = createCatalogServer()) {
  const app = await renderAnsweredApp(['dilemma-1-a'], server);
  await openTab('Settings');
  return app;
}

function createFailingServer(code: 'internalError' | 'optionInvalid') {
  const server = createCatalogServer();
  server.injectFault({ type: 'error', code }, { route: 'PUT /votes' });
  return server;
}

function expectWelcome() {
  expect(getHeading(/The scene is yours/)).toBeOnTheScreen();
}

describe('preferences', () => {
  it('pass a theme override to the system views', async () => {
    const { device } = await renderSettings();
    await pressElement('radio', 'Dark');
    expect(device.mocks.appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('apply the language to a tab that is already mounted', async () => {
    await renderSettings();
    await pressElement('radio', 'Русский');
    await openTab('Каталог');
    expect(
      screen.getByLabelText('Название title-2, 2008, Фильм, Пройдено 0 из 2'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Dark', darkColors],
    ['Light', lightColors],
  ])('apply the %s theme', async (label, colors) => {
    await renderSettings();
    await pressElement('radio', label);
    expect(getHeading('Settings')).toHaveStyle({ color: colors.text });
  });

  it('report a failed storage write', async () => {
    const { device } = await renderSettings();
    device.faults.isStorageFull = true;
    await pressElement('radio', 'Dark');
    expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  });
});

describe('demographics', () => {
  async function renderEditedDemographics() {
    const app = await renderSettings();
    await pressButton('Age and country');
    await pressElement('radio', '35–44');
    return app;
  }

  it('are uploaded on Save', async () => {
    const { getServerUser } = await renderEditedDemographics();
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Age and country' })).toHaveTextContent(/35–44/);
    expect(getServerUser().ageBand).toBe('35-44');
  });

  it('are removed on Clear', async () => {
    const { getServerUser } = await renderEditedDemographics();
    await pressButton('Save');
    await pressButton('Age and country');
    await pressButton('Clear');
    expect(screen.getByRole('button', { name: 'Age and country' })).toHaveTextContent(/Not stated/);
    expect(getServerUser().ageBand).toBeNull();
  });

  it('do not close a screen that a link opens during the write', async () => {
    const { openUrl } = await renderEditedDemographics();
    pressButtonSync('Save');
    await openUrl('understudy://title/title-2');
    expect(screen.getByText('Synopsis of title-2')).toBeOnTheScreen();
  });
});

describe('the queue status', () => {
  it('counts the changes made offline until the connection returns', async () => {
    const app = await launchAnsweredApp([]);
    app.device.setOnline(false);
    await app.chooseOption('dilemma-1-a');
    await app.chooseOption('dilemma-2-a');
    const { setOnline } = await renderApp(app);
    await openTab('Settings');
    expect(screen.getByText('2 changes waiting to be sent')).toBeOnTheScreen();
    await setOnline(true);
    expect(screen.getByText(SYNCED_TEXT)).toBeOnTheScreen();
  });

  it('counts down to the next attempt', async () => {
    await renderSettings(createFailingServer('internalError'));
    await advanceUi(1000);
    expect(screen.getByText('Next try in 4 s')).toBeOnTheScreen();
    await advanceUi(2000);
    expect(screen.getByText('Next try in 2 s')).toBeOnTheScreen();
  });

  it('uploads before the next attempt on Sync now', async () => {
    const { server } = await renderSettings(createFailingServer('internalError'));
    await advanceUi(1000);
    server.clearFaults();
    await pressButton('Sync now');
    expect(screen.getByText(SYNCED_TEXT)).toBeOnTheScreen();
  });

  it('explains why Sync now fails while offline', async () => {
    const { setOnline } = await renderSettings();
    await setOnline(false);
    await pressButton('Sync now');
    expect(screen.getByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
  });

  it('names a rejected vote and the reason', async () => {
    await renderSettings(createFailingServer('optionInvalid'));
    expect(screen.getByText('Name of title-1')).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /This option has been removed/ })).toBeOnTheScreen();
  });

  it('announces a rejected vote only once its tab is selected', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await renderAnsweredApp(['dilemma-1-a'], createFailingServer('optionInvalid'));
    expect(announce).not.toHaveBeenCalled();
    await openTab('Settings');
    expect(announce).toHaveBeenCalledWith(expect.stringMatching(/This option has been removed/));
  });

  it.each([
    ['Retry', 1],
    ['Discard', 0],
  ])('resolves a rejected vote with %s', async (label, expectedVoteCount) => {
    const { server, listServerVotes } = await renderSettings(createFailingServer('optionInvalid'));
    server.clearFaults();
    await pressButton(label);
    expect(screen.getByText(SYNCED_TEXT)).toBeOnTheScreen();
    expect(listServerVotes()).toHaveLength(expectedVoteCount);
  });
});

describe('the export', () => {
  it('is deleted with the account', async () => {
    const { device } = await renderSettings();
    await pressButton(/Delete my data/);
    await pressButton('Delete everything');
    expect(device.mocks.shareSheet.removeSharedFiles).toHaveBeenCalled();
  });

  it('passes a CSV file with translated headers to the share sheet', async () => {
    const { device } = await renderSettings();
    await pressButton('Export my answers');
    const content = expect.stringMatching(/My answer.*Text of dilemma-1-a/s);
    expect(device.mocks.shareSheet.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ content }),
    );
  });

  it('reports a share sheet that fails to open', async () => {
    const { device } = await renderSettings();
    device.mocks.shareSheet.shareFile.mockRejectedValue(new Error('Cannot write the file'));
    await pressButton('Export my answers');
    expect(screen.getByText(/Couldn’t open sharing/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function renderSignOutSheet(server = createCatalogServer()) {
    const app = await launchAnsweredApp([], server);
    await app.signIn('player@example.com');
    await app.chooseOption('dilemma-1-a');
    await renderApp(app);
    await openTab('Settings');
    await pressButton('Sign out');
    return app;
  }

  it('is not offered to an anonymous account', async () => {
    await renderSettings();
    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });

  it.each([
    ['pending', 'internalError'],
    ['rejected', 'optionInvalid'],
  ] as const)('warns about a %s vote', async (_description, code) => {
    await renderSignOutSheet(createFailingServer(code));
    expect(screen.getByText(/1 change hasn’t been sent and will be lost/)).toBeOnTheScreen();
  });

  it('clears the device and keeps the votes on the server', async () => {
    const { device, getServerUser } = await renderSignOutSheet();
    const serverUser = getServerUser();
    const sheet = within(screen.getByLabelText('Sign out?'));
    fireEvent.press(sheet.getByRole('button', { name: 'Sign out' }));
    await advanceUi();
    expectWelcome();
    expect(device.storedItems.has('account/votes/0')).toBe(false);
    expect(serverUser.votes.size).toBe(1);
  });
});

describe('deletion', () => {
  async function renderDeletionSheet() {
    const app = await renderSettings();
    await pressButton('Delete my data');
    return app;
  }

  it('removes the account and opens Welcome', async () => {
    const { server } = await renderDeletionSheet();
    await pressButton('Delete everything');
    expectWelcome();
    expect(screen.getByText('Your data has been deleted')).toBeOnTheScreen();
    expect(server.database.users.size).toBe(0);
  });

  it('sends no request after Cancel', async () => {
    const { server } = await renderDeletionSheet();
    await pressButton('Cancel');
    expect(screen.queryByText('Delete all your data?')).toBeNull();
    expect(server.listRequests('DELETE /me')).toEqual([]);
  });

  it('is refused while offline and does not run after a reconnect', async () => {
    const { setOnline, listServerVotes } = await renderDeletionSheet();
    await setOnline(false);
    await pressButton('Delete everything');
    expect(screen.getByRole('alert', { name: /You’re offline/ })).toBeOnTheScreen();
    await setOnline(true);
    expect(listServerVotes()).toHaveLength(1);
  });

  it('is shown as pending until an unreachable server confirms it', async () => {
    const { server } = await renderDeletionSheet();
    server.injectFault({ type: 'refuseConnection' });
    await pressButton('Delete everything');
    await pressButton('Close');
    expect(screen.getByText(/will be deleted as soon as the server answers/)).toBeOnTheScreen();
    server.clearFaults();
    await advanceUi(2000);
    await advanceUi();
    expectWelcome();
  });

  it('closes its sheet when a link opens another screen', async () => {
    const { openUrl } = await renderDeletionSheet();
    await openUrl('understudy://title/title-2');
    expect(screen.queryByText('Delete all your data?', { includeHiddenElements: true })).toBeNull();
  });
});

describe('About', () => {
  it('shows the version and the disclaimer', async () => {
    await renderSettings();
    await pressButton('About');
    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
    expect(screen.getByText(/no substitute for therapy/)).toBeOnTheScreen();
  });
});
