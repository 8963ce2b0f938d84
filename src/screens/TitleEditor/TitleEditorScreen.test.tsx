import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServer } from '../../../dev/fake-server/createFakeServer';
import { getTitle, listTitles } from '../../../dev/fake-server/curator/titles';
import { openCatalogEditor, renderCuratorApp } from '../../../dev/testing/curatorActions';
import {
  advanceUi,
  fillField,
  pressButton,
  pressElement,
  renderApp,
} from '../../../dev/testing/renderApp';

const NAME_LABEL = 'Name · English';

async function renderNewTitle() {
  const app = await renderCuratorApp(createFakeServer());
  await pressButton('Add title');
  await fillField(NAME_LABEL, 'Stalker');
  return app;
}

async function renderStoredTitle() {
  const app = await renderCuratorApp();
  await openCatalogEditor();
  await pressButton(/Name of title-1/);
  return app;
}

async function choosePoster({ device }, mimeType = 'image/jpeg') {
  const { pickImage, createFormData } = device.mocks.imagePicker;
  const body = new FormData();
  body.append('file', new Blob(['image'], { type: mimeType }));
  pickImage.mockResolvedValue({ uri: 'file:///poster', fileName: 'poster', mimeType });
  createFormData.mockResolvedValue(body);
  await pressButton('Choose image');
}

describe('a new title', () => {
  it('is saved as a draft with every field', async () => {
    const { server } = await renderNewTitle();
    await fillField('Year', ' 1979 ');
    await pressElement('radio', 'Series');
    await pressElement('checkbox', 'Psychology-themed');
    await pressElement('radio', 'Truth');
    await pressElement('radio', 'Strongly');
    await pressButton('Save draft');
    expect(listTitles(server.database)).toMatchObject([
      {
        status: 'draft',
        nameEn: 'Stalker',
        year: 1979,
        type: 'series',
        isPsychologyThemed: true,
        tags: [{ axis: 'truthMercy', direction: -1, strength: 3 }],
      },
    ]);
  });

  it('shows the valid range at a year outside it', async () => {
    await renderNewTitle();
    await fillField('Year', '79');
    await pressButton('Save draft');
    expect(screen.getByText('Enter a whole number from 1888 to 2100.')).toBeOnTheScreen();
  });

  it('leads to its first dilemma and back to what it still needs', async () => {
    await renderNewTitle();
    await pressButton('Add dilemma');
    expect(
      screen.getByText(
        'The title still needs Russian name, year, English synopsis and 1 more field.',
      ),
    ).toBeOnTheScreen();
    await pressButton('Open');
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Stalker');
  });

  it('is not duplicated by lost responses and a restart', async () => {
    const app = await renderNewTitle();
    app.server.injectFault({ type: 'dropResponse' }, { route: 'POST /curator/titles' });
    await pressButton('Save draft');
    app.server.clearFaults();
    await renderApp(app);
    await pressButton('Add title');
    await fillField('Year', '1979');
    await pressButton('Save draft');
    expect(listTitles(app.server.database)).toMatchObject([{ nameEn: 'Stalker', year: 1979 }]);
  });

  it('keeps its text after a save while offline', async () => {
    const app = await renderNewTitle();
    await app.setOnline(false);
    await pressButton('Save draft');
    expect(screen.getByText(/Your text is kept on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Stalker');
  });

  it('starts empty after the previous one was saved', async () => {
    await renderNewTitle();
    await pressButton('Save draft');
    await pressButton('Back');
    await pressButton('Add title');
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('');
  });

  it('writes to storage once for a burst of keystrokes', async () => {
    const { device } = await renderNewTitle();
    await userEvent.type(screen.getByLabelText('Synopsis · English'), 'Three men and a dog.');
    await advanceUi(2000);
    expect(device.writtenKeys.filter((key) => key.endsWith('editorDrafts'))).toHaveLength(1);
  });
});

describe('the poster', () => {
  it('shows progress until it is uploaded with the first save', async () => {
    const app = await renderNewTitle();
    await choosePoster(app);
    app.server.injectFault({ type: 'delay', delayMs: 20_000 }, { route: 'PUT /curator' });
    await pressButton('Save draft');
    expect(screen.getByRole('progressbar', { name: 'Uploading the poster' })).toBeOnTheScreen();
    await advanceUi(20_000);
    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(listTitles(app.server.database)[0].posterUrl).not.toBeNull();
  });

  it('is uploaded on Retry after a failure', async () => {
    const app = await renderNewTitle();
    await choosePoster(app);
    app.server.injectFault({ type: 'refuseConnection' }, { route: 'PUT /curator' });
    await pressButton('Save draft');
    app.server.clearFaults();
    await pressButton('Retry');
    expect(listTitles(app.server.database)[0].posterUrl).not.toBeNull();
    expect(screen.queryByText('Unsaved')).toBeNull();
  });

  it('is refused with the accepted formats', async () => {
    await choosePoster(await renderNewTitle(), 'image/svg+xml');
    await pressButton('Save draft');
    expect(screen.getByText(/Choose a JPEG, PNG or WebP image/)).toBeOnTheScreen();
  });

  it('is removed with a save', async () => {
    const app = await renderStoredTitle();
    await choosePoster(app);
    await pressButton('Save');
    await pressButton('Remove');
    await pressButton('Save');
    expect(getTitle(app.server.database, 'title-1').posterUrl).toBeNull();
  });

  it('reports a failure of the picker', async () => {
    const { device } = await renderNewTitle();
    device.mocks.imagePicker.pickImage.mockRejectedValue(new Error('The image picker failed'));
    await pressButton('Choose image');
    expect(screen.getByText('Couldn’t open that image. Try another one.')).toBeOnTheScreen();
  });
});

describe('a published title', () => {
  async function returnToHome() {
    await pressButton('Back');
    await pressElement('tab', 'Titles');
  }

  it('cannot be saved without a required field', async () => {
    await renderStoredTitle();
    await fillField('Name · Russian', '  ');
    await pressButton('Save');
    expect(screen.getByText('Add the Russian name to publish.')).toBeOnTheScreen();
  });

  it('has its new name on Home after a save', async () => {
    await renderStoredTitle();
    await fillField(NAME_LABEL, 'Solaris');
    await pressButton('Save');
    await pressButton('Back');
    await returnToHome();
    expect(screen.getByRole('button', { name: /Solaris/ })).toBeOnTheScreen();
  });

  it('leaves Home when it is deleted', async () => {
    await renderStoredTitle();
    await pressButton('Delete title');
    await pressButton('Delete');
    await returnToHome();
    expect(screen.queryByRole('button', { name: /Name of title-1/ })).toBeNull();
  });
});
