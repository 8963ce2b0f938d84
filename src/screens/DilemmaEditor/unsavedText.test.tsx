import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { listDilemmas, updateDilemma } from '../../../dev/fake-server/curator/dilemmas';
import { openDilemmaEditor, renderCuratorApp } from '../../../dev/testing/curatorActions';
import { advanceUi, fillField, pressButton, renderApp } from '../../../dev/testing/renderApp';

const SCENE_LABEL = 'Scene · Russian';
const STORED_TEXT = 'Завязка dilemma-1';
const LOCAL_TEXT = 'Мой текст';
const REMOTE_TEXT = 'Чужой текст';

const getSceneField = () => screen.getByLabelText(SCENE_LABEL);
const readStoredDrafts = ({ device }) => device.storedItems.get('account/editorDrafts');
const listServerScenes = ({ server }) =>
  listDilemmas(server.database, 'title-1').map(({ setupRu }) => setupRu);
const saveRemoteText = ({ server }) =>
  updateDilemma(server.database, 'dilemma-1', { setupRu: REMOTE_TEXT });

async function renderEditedDilemma() {
  const app = await renderCuratorApp();
  await openDilemmaEditor();
  await fillField(SCENE_LABEL, LOCAL_TEXT);
  return app;
}

async function reopenAfterRestart(app) {
  await advanceUi(1000);
  await renderApp(app);
  await openDilemmaEditor();
}

it('restores the text after a restart and says so', async () => {
  await reopenAfterRestart(await renderEditedDilemma());
  expect(getSceneField()).toHaveDisplayValue(LOCAL_TEXT);
  expect(screen.getByText('Your unsaved text is restored.')).toBeOnTheScreen();
});

it('keeps restored text that was not edited again', async () => {
  const app = await renderEditedDilemma();
  await reopenAfterRestart(app);
  await reopenAfterRestart(app);
  expect(getSceneField()).toHaveDisplayValue(LOCAL_TEXT);
});

it('restores a change of the option order alone', async () => {
  const app = await renderCuratorApp();
  await openDilemmaEditor();
  await pressButton('Move option B up');
  await reopenAfterRestart(app);
  expect(screen.getByLabelText('Option A · English')).toHaveDisplayValue('Text of dilemma-1-b');
});

it('restores the text after going back', async () => {
  await renderEditedDilemma();
  await pressButton('Back');
  await pressButton(/Setup of dilemma-1/);
  expect(getSceneField()).toHaveDisplayValue(LOCAL_TEXT);
});

it('stores the text at once when the app enters the background', async () => {
  const app = await renderEditedDilemma();
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => listener('background'));
  await advanceUi(0);
  expect(readStoredDrafts(app)).toContain(LOCAL_TEXT);
});

it('discards restored text after a confirmation', async () => {
  const app = await renderEditedDilemma();
  await reopenAfterRestart(app);
  await pressButton('Discard');
  await pressButton('Discard text');
  expect(getSceneField()).toHaveDisplayValue(STORED_TEXT);
  expect(readStoredDrafts(app)).not.toContain('dilemma-1');
});

it('holds no unsaved text after an edit is reverted', async () => {
  const app = await renderEditedDilemma();
  await advanceUi(1000);
  await fillField(SCENE_LABEL, STORED_TEXT);
  await advanceUi(1000);
  expect(readStoredDrafts(app)).not.toContain('dilemma-1');
});

it('overwrites a newer version only on "Keep mine"', async () => {
  const app = await renderEditedDilemma();
  saveRemoteText(app);
  await pressButton('Save');
  expect(listServerScenes(app)).toEqual([REMOTE_TEXT]);
  await pressButton('Keep mine');
  expect(listServerScenes(app)).toEqual([LOCAL_TEXT]);
});

it('shows the newer version on "Load theirs"', async () => {
  saveRemoteText(await renderEditedDilemma());
  await pressButton('Save');
  await pressButton('Load theirs');
  expect(getSceneField()).toHaveDisplayValue(REMOTE_TEXT);
});

it('keeps the text when the conflict is left undecided', async () => {
  saveRemoteText(await renderEditedDilemma());
  await pressButton('Save');
  await pressButton('Close');
  expect(getSceneField()).toHaveDisplayValue(LOCAL_TEXT);
});

it('detects that restored text is based on an older version', async () => {
  const app = await renderEditedDilemma();
  saveRemoteText(app);
  await reopenAfterRestart(app);
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'Someone else changed this' })).toBeOnTheScreen();
});

it('saves the text as a new dilemma after someone deleted the original', async () => {
  const app = await renderEditedDilemma();
  app.server.deleteContent('dilemma-1');
  await pressButton('Save');
  await pressButton('Save draft');
  expect(listServerScenes(app)).toEqual([LOCAL_TEXT]);
});

it('lists the text after someone deleted its title', async () => {
  const app = await renderEditedDilemma();
  app.server.deleteContent('title-1');
  await reopenAfterRestart(app);
  expect(getSceneField()).toHaveDisplayValue(LOCAL_TEXT);
});

it.each([SCENE_LABEL, 'Option A · Russian'])(
  'renders no other field while "%s" is edited and stored',
  async (label) => {
    await renderEditedDilemma();
    const getOtherFieldProps = () => screen.getByLabelText('Option B · English').props;
    const previousProps = getOtherFieldProps();
    await fillField(label, 'Ещё текст');
    await advanceUi(1000);
    expect(getOtherFieldProps()).toBe(previousProps);
  },
);

it('keeps the text when a save reveals revoked access', async () => {
  const app = await renderEditedDilemma();
  app.getServerUser().isCurator = false;
  await pressButton('Save');
  expect(screen.getByText('You’re no longer a curator')).toBeOnTheScreen();
  expect(readStoredDrafts(app)).toContain(LOCAL_TEXT);
});
