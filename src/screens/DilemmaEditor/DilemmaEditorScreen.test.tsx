import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServer } from '../../../dev/fake-server/createFakeServer';
import { getDilemma, listDilemmas } from '../../../dev/fake-server/curator/dilemmas';
import { buildCatalog, buildConcept } from '../../../dev/testing/builders';
import {
  openCatalogEditor,
  openDilemmaEditor,
  renderCuratorApp,
} from '../../../dev/testing/curatorActions';
import { fillField, pressButton, pressElement } from '../../../dev/testing/renderApp';

async function renderStoredDilemma({ voteCount = 0 } = {}) {
  const concepts = [buildConcept(), buildConcept({ id: 'concept-2', nameEn: 'Paternalism' })];
  const server = createFakeServer({ ...buildCatalog(1, 1), concepts });
  server.castVotes('dilemma-1-a', voteCount);
  await renderCuratorApp(server);
  await openDilemmaEditor();
  return { server, getStored: () => getDilemma(server.database, 'dilemma-1') };
}

async function renderNewDilemma() {
  const app = await renderCuratorApp(createFakeServer(buildCatalog(1, 0)));
  await openCatalogEditor();
  await pressButton(/Name of title-1/);
  await pressButton('Add dilemma');
  return app;
}

async function chooseConcept(query) {
  await pressButton(/The idea behind it/);
  await fillField('Search ideas', query);
  await pressElement('radio', /Paternalism|Name of concept/);
}

describe('a new dilemma', () => {
  it('is published with its options and the character’s choice', async () => {
    const { server } = await renderNewDilemma();
    for (const label of ['Scene', 'Option A', 'Option B']) {
      await fillField(`${label} · English`, label);
      await fillField(`${label} · Russian`, 'Текст');
    }
    for (const radio of screen.getAllByRole('radio', { name: 'Truth −2' })) {
      await userEvent.press(radio);
    }
    await pressElement('radio', 'B');
    await pressButton('Publish');
    const [dilemma] = listDilemmas(server.database);
    expect(dilemma).toMatchObject({
      status: 'published',
      options: [
        { textEn: 'Option A', wTruthMercy: -2 },
        { textEn: 'Option B', id: dilemma.characterOptionId },
      ],
    });
    expect(screen.queryByText('Unsaved')).toBeNull();
  });

  it('names each field that publishing needs', async () => {
    await renderNewDilemma();
    await pressButton('Publish');
    expect(screen.getByText('Add the Russian scene text to publish.')).toBeOnTheScreen();
    expect(screen.getAllByText('Add this option in English to publish.')).toHaveLength(2);
    expect(screen.getAllByText(/Move at least one weight/)).toHaveLength(2);
  });

  it('clears an error when its field is corrected', async () => {
    await renderNewDilemma();
    await pressButton('Publish');
    await fillField('Scene · Russian', 'Сцена');
    expect(screen.queryByText('Add the Russian scene text to publish.')).toBeNull();
  });

  it('is saved incomplete as a draft after a refused Publish', async () => {
    const { server } = await renderNewDilemma();
    await pressButton('Publish');
    await pressButton('Save draft');
    expect(listDilemmas(server.database)).toMatchObject([{ status: 'draft' }]);
  });

  it('has two to four options', async () => {
    await renderNewDilemma();
    expect(screen.queryByLabelText('Remove option A')).toBeNull();
    await pressButton('Add option');
    await pressButton('Add option');
    expect(screen.queryByLabelText('Add option')).toBeNull();
  });
});

describe('a stored dilemma', () => {
  it('keeps the id and the character’s choice with a moved option', async () => {
    const { getStored } = await renderStoredDilemma();
    await pressElement('radio', 'A');
    await pressButton('Move option A down');
    expect(screen.getByLabelText('Option B · English')).toHaveDisplayValue('Text of dilemma-1-a');
    await pressButton('Save');
    expect(getStored().options[1]).toMatchObject({ id: 'dilemma-1-a', wPragIdeal: 2 });
    expect(getStored().characterOptionId).toBe('dilemma-1-a');
  });

  it('removes a written option after a confirmation', async () => {
    const { getStored } = await renderStoredDilemma();
    await pressButton('Remove option B');
    await pressButton('Remove');
    await pressButton('Save');
    expect(getStored().options.map(({ id }) => id)).toEqual(['dilemma-1-a', 'dilemma-1-c']);
  });

  it('takes a concept from a search', async () => {
    const { getStored } = await renderStoredDilemma();
    await chooseConcept('pater');
    await pressButton('Save');
    expect(getStored().conceptId).toBe('concept-2');
  });

  it('shows a 422 at its field', async () => {
    const { server } = await renderStoredDilemma();
    await chooseConcept('pater');
    server.deleteContent('concept-2');
    await pressButton('Save');
    expect(screen.getByText('This is no longer available. Choose again.')).toBeOnTheScreen();
  });

  it('is retired and published again', async () => {
    const { getStored } = await renderStoredDilemma({ voteCount: 1 });
    await pressButton('Retire dilemma');
    await pressButton('Retire');
    expect(getStored().status).toBe('retired');
    await pressButton('Publish again');
    expect(getStored().status).toBe('published');
  });

  it('leaves the list when the response to its deletion is lost', async () => {
    const { server } = await renderStoredDilemma();
    server.injectFault({ type: 'dropResponse' }, { route: 'DELETE /curator', count: 1 });
    await fillField('Scene · Russian', 'Новая сцена');
    await pressButton('Delete dilemma');
    await pressButton('Delete');
    expect(screen.getByText('1 title · 0 dilemmas')).toBeOnTheScreen();
  });

  it('is previewed with unsaved text, the Russian interface and the language marker', async () => {
    await renderStoredDilemma();
    await fillField('On screen · English', 'He burns it.');
    await pressButton('Preview');
    await pressElement('radio', 'Русский');
    await pressElement('radio', 'Текст dilemma-1-a');
    expect(screen.getByRole('heading', { name: 'Ваш выбор' })).toBeOnTheScreen();
    expect(screen.getByText(/He burns it\.\s+EN/)).toBeOnTheScreen();
  });
});

describe('a dilemma with votes', () => {
  it('offers no way to add or remove an option, or to delete it', async () => {
    await renderStoredDilemma({ voteCount: 1 });
    expect(screen.queryByRole('button', { name: /Add option|Remove option|Delete/ })).toBeNull();
  });

  it('is saved only after a confirmation with the current vote count', async () => {
    const { server, getStored } = await renderStoredDilemma();
    await fillField('Heading · English', 'The letter');
    server.castVotes('dilemma-1-a', 12);
    await pressButton('Save');
    expect(screen.getByText('Change a dilemma with 12 votes?')).toBeOnTheScreen();
    expect(getStored().headingEn).toBe('');
    await pressButton('Save changes');
    expect(getStored().headingEn).toBe('The letter');
  });

  it('gets back an option that was removed before the first vote arrived', async () => {
    const { server } = await renderStoredDilemma();
    await fillField('Option A · English', 'Reworded');
    await pressButton('Remove option C');
    await pressButton('Remove');
    server.castVotes('dilemma-1-c', 1);
    await pressButton('Save');
    await pressButton('Save changes');
    await pressButton('Return to the voted options');
    expect(screen.getByLabelText('Option A · English')).toHaveDisplayValue('Reworded');
    expect(screen.getByLabelText('Option C · English')).toHaveDisplayValue('Text of dilemma-1-c');
  });

  it('explains a deletion that a new vote prevented', async () => {
    const { server } = await renderStoredDilemma();
    await pressButton('Delete dilemma');
    server.castVotes('dilemma-1-a', 1);
    await pressButton('Delete');
    expect(
      screen.getByText('This dilemma has votes, so it can only be retired.'),
    ).toBeOnTheScreen();
  });
});
