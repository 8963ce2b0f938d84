import { createFakeServer } from '../../../dev/fake-server/createFakeServer';
import { buildCatalog } from '../../../dev/testing/builders';
import { launchApp, launchOnboardedApp } from '../../../dev/testing/testApp';
import { confirmAnswer, removeAnswer, selectProfile, selectSnapshots } from '..';

jest.useFakeTimers();

let app;
beforeEach(async () => {
  app = await launchOnboardedApp({ server: createFakeServer(buildCatalog(1, 60)) });
  app.device.setOnline(false);
});

function confirmOption(dilemmaNumber, suffix = 'a') {
  const dilemmaId = `dilemma-${dilemmaNumber}`;
  return app.dispatch(confirmAnswer({ dilemmaId, optionId: `${dilemmaId}-${suffix}` })).unwrap();
}

function confirmConcurrently(answerCount) {
  return Promise.all(Array.from({ length: answerCount }, (_, index) => confirmOption(index + 1)));
}

const countStoredAnswers = async () => (await launchApp(app)).select(selectProfile).answerCount;

it('resolves with the delta arrows', async () => {
  expect(await confirmOption(1)).toMatchObject([
    { pole: 'idealism', change: 50 },
    { pole: 'truth', change: 25 },
  ]);
});

it('has stored the vote when it resolves', async () => {
  await confirmOption(1);
  expect(await countStoredAnswers()).toBe(1);
});

it('stores every one of many concurrent votes', async () => {
  await confirmConcurrently(60);
  expect(await countStoredAnswers()).toBe(60);
});

it('writes one chunk of votes and nothing else', async () => {
  await confirmConcurrently(55);
  app.device.writtenKeys.length = 0;
  await confirmOption(56);
  expect(app.device.writtenKeys).toEqual(['account/votes/1']);
});

it('rejects on a failed write and changes no vote', async () => {
  await confirmOption(1);
  const { votes } = app.store.getState();
  app.device.faults.isStorageFull = true;
  await expect(confirmOption(1, 'b')).rejects.toEqual({ kind: 'storage' });
  expect(app.store.getState().votes).toBe(votes);
});

it('does not store a rejected vote with the next write', async () => {
  app.device.faults.isStorageFull = true;
  await expect(confirmOption(1)).rejects.toEqual({ kind: 'storage' });
  app.device.faults.isStorageFull = false;
  await confirmOption(2);
  expect(await countStoredAnswers()).toBe(1);
});

it('rejects an option that the dilemma does not have', async () => {
  await expect(confirmOption(1, 'z')).rejects.toMatchObject({ kind: 'unexpected' });
});

it('takes every answer of a removed vote out of the history', async () => {
  await confirmOption(1);
  await confirmOption(2);
  await confirmOption(1, 'b');
  expect(app.select(selectSnapshots)).toHaveLength(3);
  await app.dispatch(removeAnswer('dilemma-1')).unwrap();
  expect(app.select(selectSnapshots)).toMatchObject([{ dilemmaId: 'dilemma-2' }]);
});
