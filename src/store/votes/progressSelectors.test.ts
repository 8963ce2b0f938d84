import { buildDilemma, buildOption, buildTitle } from '../../../dev/testing/builders';
import { launchOnboardedApp } from '../../../dev/testing/testApp';
import {
  selectCompletedTitleIds,
  selectContinueTitle,
  selectNextDilemma,
  selectProfile,
  selectPublishedTitles,
  selectSnapshots,
  selectTitleDilemmas,
  selectTitleProgress,
  syncCatalog,
} from '..';

jest.useFakeTimers();

let app;
beforeEach(async () => {
  app = await launchOnboardedApp();
  await app.chooseOption('dilemma-1-a');
});

async function editCatalog(content) {
  app.server.saveContent(content);
  await app.dispatch(syncCatalog()).unwrap();
}

const listIds = (items) => items.map(({ id }) => id);

describe('progress', () => {
  it('counts the answered and the published dilemmas of a title', () => {
    expect(app.select(selectTitleProgress, 'title-1')).toEqual({ answeredCount: 1, totalCount: 2 });
  });

  it('keeps the results of other titles identical after a vote', async () => {
    const titles = app.select(selectPublishedTitles);
    const progress = app.select(selectTitleProgress, 'title-1');
    await app.chooseOption('dilemma-3-a');
    expect(app.select(selectPublishedTitles)).toBe(titles);
    expect(app.select(selectTitleProgress, 'title-1')).toBe(progress);
  });

  it('lists a title as completed once all its dilemmas are answered', async () => {
    await app.chooseOption('dilemma-2-a');
    await app.chooseOption('dilemma-3-a');
    expect([...app.select(selectCompletedTitleIds)]).toEqual(['title-1']);
  });

  it('continues with the most recently answered title that is not completed', async () => {
    for (const optionId of ['dilemma-3-a', 'dilemma-5-a', 'dilemma-6-a'])
      await app.chooseOption(optionId);
    expect(app.select(selectContinueTitle).id).toBe('title-2');
  });

  it('wraps around within the title for the next dilemma', () => {
    expect(app.select(selectNextDilemma, 'title-2', 'dilemma-4').id).toBe('dilemma-3');
  });

  it('has no next dilemma when the others of the title are answered', () => {
    expect(app.select(selectNextDilemma, 'title-1', 'dilemma-2')).toBeUndefined();
  });
});

describe('after a catalog edit', () => {
  it("lists a title's dilemmas in the curator's order", async () => {
    await editCatalog({ dilemmas: [buildDilemma({ order: 5 })] });
    expect(listIds(app.select(selectTitleDilemmas, 'title-1'))).toEqual(['dilemma-2', 'dilemma-1']);
  });

  it('counts a retired dilemma in the profile but not in the progress', async () => {
    await editCatalog({ dilemmas: [buildDilemma({ status: 'retired' })] });
    expect(app.select(selectProfile).answerCount).toBe(1);
    expect(app.select(selectTitleProgress, 'title-1')).toEqual({ answeredCount: 0, totalCount: 1 });
  });

  it('hides a retired title with its dilemmas', async () => {
    await editCatalog({ titles: [buildTitle({ status: 'retired' })] });
    expect(listIds(app.select(selectPublishedTitles))).toEqual(['title-2', 'title-3']);
    expect(app.select(selectTitleDilemmas, 'title-1')).toEqual([]);
    expect(app.select(selectContinueTitle)).toBeUndefined();
  });

  it('hides a title without a published dilemma', async () => {
    await editCatalog({ titles: [buildTitle({ id: 'title-4' })] });
    expect(listIds(app.select(selectPublishedTitles))).not.toContain('title-4');
  });

  it('recomputes the profile and its history from corrected weights', async () => {
    await editCatalog({
      dilemmas: [buildDilemma({ options: [buildOption({ id: 'dilemma-1-a', wIndColl: -2 })] })],
    });
    const scores = { pragIdeal: 0, indColl: -50, truthMercy: 0 };
    expect(app.select(selectProfile).scores).toEqual(scores);
    expect(app.select(selectSnapshots)).toMatchObject([{ scores }]);
  });

  it('does not count a vote whose option no longer exists', async () => {
    await editCatalog({ dilemmas: [buildDilemma({ options: [buildOption()] })] });
    expect(app.select(selectProfile).answerCount).toBe(0);
  });
});
