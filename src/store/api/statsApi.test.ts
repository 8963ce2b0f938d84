import { advanceTime, launchOnboardedApp } from '../../../dev/testing/testApp';
import { deleteMyData, getQueryFailure, removeAnswer } from '..';
import { statsApi } from './statsApi';

jest.useFakeTimers();

const { getStats, getMyStats, getRecommendations } = statsApi.endpoints;

let app;
beforeEach(async () => {
  app = await launchOnboardedApp();
});

/** Subscribes as a mounted screen does, and returns a function that reads the result. */
async function subscribeToQuery(endpoint, argument) {
  app.dispatch(endpoint.initiate(argument));
  await advanceTime();
  return () => app.select(endpoint.select(argument));
}

const subscribeToStats = () => subscribeToQuery(getStats, { dilemmaId: 'dilemma-1' });

it('requests statistics once, after the vote that unlocks them has uploaded', async () => {
  app.server.castVotes('dilemma-1-b', 49);
  app.server.injectFault({ type: 'delay', delayMs: 3_000 }, { route: 'PUT /votes' });
  await app.chooseOption('dilemma-1-a');
  const getResult = await subscribeToStats();
  await advanceTime(3_000);
  expect(getResult().data.groups.map(({ pct }) => pct)).toEqual([2, 98, 0]);
  expect(app.server.listRequests('GET /stats')).toHaveLength(1);
});

it('refetches after a vote and after its removal', async () => {
  const getResult = await subscribeToStats();
  await app.chooseOption('dilemma-1-a');
  expect(getResult().data).toEqual({ locked: true, total: 1 });
  await app.dispatch(removeAnswer('dilemma-1')).unwrap();
  await advanceTime();
  expect(getResult().data).toEqual({ locked: true, total: 0 });
});

it('fails offline and refetches when the network returns', async () => {
  app.device.setOnline(false);
  const getResult = await subscribeToStats();
  expect(getQueryFailure(getResult().error)).toEqual({ kind: 'offline' });
  app.device.setOnline(true);
  await advanceTime();
  expect(getResult().data).toEqual({ locked: true, total: 0 });
});

it('refetches a failed query when a retried vote uploads', async () => {
  app.server.injectFault({ type: 'refuseConnection' }, { route: 'PUT /votes' });
  await app.chooseOption('dilemma-1-a');
  const getResult = await subscribeToStats();
  expect(getResult().error).toEqual({ kind: 'network' });
  app.server.clearFaults();
  await advanceTime(4_000);
  expect(getResult().data).toEqual({ locked: true, total: 1 });
});

it('loads the statistics of all answered dilemmas by dilemma id', async () => {
  await app.chooseOption('dilemma-2-a');
  const getResult = await subscribeToQuery(getMyStats);
  expect(getResult().data).toMatchObject({ 'dilemma-2': { locked: true, total: 1 } });
});

it('bases recommendations on the votes that were still pending', async () => {
  app.server.saveContent({
    tags: [{ titleId: 'title-3', axis: 'truthMercy', direction: 1, strength: 3 }],
  });
  app.server.injectFault({ type: 'delay', delayMs: 1_000 }, { route: 'PUT /votes' });
  for (const dilemmaNumber of [1, 2, 3, 4, 5]) await app.chooseOption(`dilemma-${dilemmaNumber}-a`);
  const getResult = await subscribeToQuery(getRecommendations);
  await advanceTime(5_000);
  expect(getResult().data).toEqual([
    { titleId: 'title-3', axis: 'truthMercy', reason: 'towardMercy' },
  ]);
});

it('clears the cache with the account', async () => {
  await app.chooseOption('dilemma-1-a');
  const getResult = await subscribeToQuery(getMyStats);
  await app.dispatch(deleteMyData()).unwrap();
  expect(getResult().isUninitialized).toBe(true);
});
