import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildConcept, buildDilemma } from '../../../dev/testing/builders';
import {
  confirmOption,
  createCatalogServer,
  getHeading,
  listTexts,
  renderAnsweredApp,
} from '../../../dev/testing/playerActions';
import { advanceUi, fillField, pressButton, pressElement } from '../../../dev/testing/renderApp';
import type { Dilemma } from '../../domain/catalog';

const LOCKED_TEXT = 'Statistics unlock at 50 votes (now 1)';

/** Opens `title-1` and confirms `dilemma-1-a`, whose weights are (+2, 0, −1). */
async function renderResult(server = createCatalogServer(), { isOnline = true } = {}) {
  const app = await renderAnsweredApp([], server);
  await app.setOnline(isOnline);
  await pressButton(/^Name of title-1/);
  await pressButton('Start');
  await confirmOption('dilemma-1-a');
  return app;
}

function createDilemmaServer(fields: Partial<Dilemma>) {
  return createCatalogServer({ dilemmas: [buildDilemma(fields)] });
}

/** `concept-1` has one dilemma in each title: `dilemma-1`, `dilemma-3` and `dilemma-5`. */
function createConceptServer() {
  return createCatalogServer({
    concepts: [buildConcept(), buildConcept({ id: 'concept-2' })],
    dilemmas: [1, 2, 3].map((number) =>
      buildDilemma({
        id: `dilemma-${2 * number - 1}`,
        titleId: `title-${number}`,
        conceptId: 'concept-1',
      }),
    ),
  });
}

function listDeltaTexts() {
  return listTexts(/^(Pragmatism|Idealism|Individual|Collective|Truth|Mercy)/);
}

describe('the deltas', () => {
  it('show the score change on each weighted axis', async () => {
    await renderResult();
    expect(listDeltaTexts()).toEqual(['Idealism 50', 'Truth 25']);
  });

  it('include an unweighted axis that a changed answer moved', async () => {
    const { openUrl } = await renderAnsweredApp(['dilemma-1-a']);
    await openUrl('understudy://dilemma/dilemma-1');
    await pressButton('Change answer');
    await confirmOption('dilemma-1-b');
    expect(listDeltaTexts()).toEqual(['Pragmatism 100', 'Collective 25', 'Mercy 25']);
  });

  it('are announced after a confirmation', async () => {
    await renderResult();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Answer saved. Toward Idealism, Toward Truth',
    );
  });

  it('have no score change and no announcement for an earlier answer', async () => {
    const { openUrl } = await renderAnsweredApp(['dilemma-1-a']);
    await openUrl('understudy://dilemma/dilemma-1');
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await pressButton('See result');
    expect(listDeltaTexts()).toEqual(['Idealism', 'Truth']);
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

describe('the statistics', () => {
  it('are locked at 49 votes, including the new one', async () => {
    const server = createCatalogServer();
    server.castVotes('dilemma-1-b', 48);
    await renderResult(server);
    expect(screen.getByText('Statistics unlock at 50 votes (now 49)')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'By age' })).toBeNull();
  });

  it('show a skeleton until the vote has uploaded', async () => {
    const server = createCatalogServer();
    server.castVotes('dilemma-1-b', 49);
    server.injectFault({ type: 'delay', delayMs: 2000 }, { route: 'PUT /votes' });
    await renderResult(server);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await advanceUi(2000);
    expect(listTexts(/%$/)).toEqual(['2%', '98%', '0%']);
  });

  it('show "<1%" instead of 0% for the chosen option only', async () => {
    const server = createCatalogServer();
    server.castVotes('dilemma-1-b', 300);
    await renderResult(server);
    expect(listTexts(/%$/)).toEqual(['<1%', '100%', '0%']);
  });

  it.each([
    ['By age', ['18–24', 'Not stated']],
    ['By country', ['Germany', 'Other']],
  ])('name the groups %s', async (label, expectedNames) => {
    const server = createCatalogServer();
    server.castVotes('dilemma-1-a', 70, { ageBand: '18-24', country: 'DE' });
    server.castVotes('dilemma-1-b', 30, { country: 'FR' });
    server.castVotes('dilemma-1-c', 30, { country: 'JP' });
    await renderResult(server);
    await pressElement('radio', label);
    expect(listTexts(/^(18–24|Not stated|Germany|France|Japan|Other)$/)).toEqual(expectedNames);
    expect(listTexts(/^A · /)).toEqual(['A · 100%', 'A · 2%']);
  });

  it('explain a breakdown in which no group is large enough', async () => {
    const server = createCatalogServer();
    server.castVotes('dilemma-1-a', 30, { country: 'DE' });
    server.castVotes('dilemma-1-b', 30, { country: 'FR' });
    await renderResult(server);
    await pressElement('radio', 'By country');
    expect(screen.getByText(/No group is large enough yet/)).toBeOnTheScreen();
  });

  it('do not show the overall figures for a breakdown that failed to load', async () => {
    const server = createCatalogServer();
    server.castVotes('dilemma-1-b', 60);
    const { setOnline } = await renderResult(server);
    await setOnline(false);
    await pressElement('radio', 'By age');
    expect(screen.getByText('Available when online.')).toBeOnTheScreen();
    expect(listTexts(/%$/)).toEqual([]);
  });

  it('load when the connection returns', async () => {
    const { setOnline } = await renderResult(createCatalogServer(), { isOnline: false });
    expect(screen.getByText('Available when online.')).toBeOnTheScreen();
    await setOnline(true);
    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  });

  it('load on Retry after a server error', async () => {
    const server = createCatalogServer();
    server.injectFault({ type: 'error', code: 'internalError' }, { route: 'GET /stats' });
    await renderResult(server);
    expect(screen.getByText('Couldn’t load the statistics.')).toBeOnTheScreen();
    server.clearFaults();
    await pressButton('Retry');
    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  });
});

describe('the optional content', () => {
  it('has no sections for a dilemma without optional fields', async () => {
    await renderResult();
    expect(getHeading('Dilemma 1')).toBeOnTheScreen();
    expect(screen.queryByText(/On screen|The idea behind it|Talk about it/)).toBeNull();
  });

  it('marks an outcome that matches the answer', async () => {
    await renderResult(
      createDilemmaServer({ outcomeEn: 'He burns it.', characterOptionId: 'dilemma-1-a' }),
    );
    expect(screen.getByText(/Same as you/)).toBeOnTheScreen();
    expect(screen.getByText('He burns it.')).toBeOnTheScreen();
  });

  it('shows the option of the character when no outcome is written', async () => {
    await renderResult(createDilemmaServer({ characterOptionId: 'dilemma-1-b' }));
    expect(screen.getByText('On screen')).toBeOnTheScreen();
    expect(screen.getByText('Text of dilemma-1-b')).toBeOnTheScreen();
  });

  it('adds a language marker to an untranslated text', async () => {
    await renderResult(createDilemmaServer({ discussionQuestionRu: 'Кто прав?' }));
    expect(screen.getByText('Кто прав? RU')).toBeOnTheScreen();
  });
});

describe('the actions', () => {
  it('lead through the dilemmas of the title to Profile', async () => {
    await renderResult();
    await pressButton('Next dilemma');
    await confirmOption('dilemma-2-a');
    await pressButton('See profile');
    expect(screen.getByText('From 2 answers')).toBeOnTheScreen();
  });

  it('keep no finished dilemma in the back stack', async () => {
    await renderResult();
    await pressButton('Next dilemma');
    await pressButton('Back');
    expect(screen.getByText('Synopsis of title-1')).toBeOnTheScreen();
  });

  it('return to the open Title screen instead of adding another', async () => {
    await renderResult();
    await pressButton('Back to title');
    await pressButton('Back');
    expect(screen.getByRole('tab', { name: 'Titles' })).toBeSelected();
  });

  it('lead to Settings when the server rejects the vote', async () => {
    const server = createCatalogServer();
    server.injectFault({ type: 'error', code: 'optionInvalid' }, { route: 'PUT /votes' });
    await renderResult(server);
    await pressButton('Review');
    expect(screen.getByText('1 change wasn’t accepted')).toBeOnTheScreen();
  });
});

describe('a dilemma opened from the concept of a result', () => {
  async function renderConceptDilemma(titleId: string) {
    await renderResult(createConceptServer());
    await pressButton(/The idea behind it/);
    await pressButton(`Name of ${titleId}`);
  }

  async function returnToFirstResult() {
    await pressButton('Back');
    await pressButton('Back');
  }

  it('leads back to its own title, and from there to the concept', async () => {
    await renderConceptDilemma('title-2');
    await confirmOption('dilemma-3-b');
    await pressButton('Back to title');
    expect(screen.getByText('Synopsis of title-2')).toBeOnTheScreen();
    await pressButton('Back');
    expect(getHeading('Name of concept-1')).toBeOnTheScreen();
  });

  it('updates the deltas of the first result when it changes the same answer', async () => {
    await renderConceptDilemma('title-1');
    await pressButton('Change answer');
    await confirmOption('dilemma-1-c');
    await returnToFirstResult();
    expect(listDeltaTexts()).toEqual(['Individual', 'Mercy']);
  });

  it('can be reopened from the first result after its answer is removed', async () => {
    await renderConceptDilemma('title-1');
    await pressButton('Remove answer');
    await pressButton('Remove');
    await returnToFirstResult();
    await pressButton('Open the dilemma');
    expect(screen.getByText('Setup of dilemma-1')).toBeOnTheScreen();
  });
});

describe('Concepts', () => {
  async function renderConcepts(optionIds: string[] = []) {
    await renderAnsweredApp(optionIds, createConceptServer());
    await pressButton('Ideas');
  }

  it('has no entry on Home when the catalog has no concept', async () => {
    await renderAnsweredApp([]);
    expect(screen.queryByRole('button', { name: 'Ideas' })).toBeNull();
  });

  it('is reached from Result', async () => {
    await renderResult(createConceptServer());
    await pressButton(/The idea behind it/);
    await pressButton('Show all ideas');
    expect(screen.getByLabelText('Name of concept-1, 1 of 3 answered')).toBeOnTheScreen();
  });

  it('searches the explanations in both languages', async () => {
    await renderConcepts();
    await fillField('Search ideas', 'объяснение concept-2');
    expect(listTexts(/^Name of concept/)).toEqual(['Name of concept-2']);
  });

  it('resets a query without matches', async () => {
    await renderConcepts();
    await fillField('Search ideas', 'trolley');
    expect(getHeading('Nothing found')).toBeOnTheScreen();
    await pressButton('Show all ideas');
    expect(listTexts(/^Name of concept/)).toHaveLength(2);
  });

  it('shows the chosen options across titles, and no other scene text', async () => {
    await renderConcepts(['dilemma-1-a', 'dilemma-5-c']);
    await pressButton(/^Name of concept-1/);
    expect(listTexts(/^(Text|Setup) of/)).toEqual(['Text of dilemma-1-a', 'Text of dilemma-5-c']);
    expect(getHeading('Still to answer')).toBeOnTheScreen();
  });

  it('states that a concept has no dilemma', async () => {
    await renderConcepts();
    await pressButton(/^Name of concept-2/);
    expect(screen.getByText('No dilemma raises this idea yet.')).toBeOnTheScreen();
  });
});
