import { advanceTime, launchApp, launchOnboardedApp } from '../../../dev/testing/testApp';
import {
  discardOutboxItem,
  refreshAccount,
  retryOutboxItem,
  saveDemographics,
  selectDemographics,
  selectQueueStatus,
} from '../../store';

jest.useFakeTimers();

const FIRST_VALUES = { ageBand: '18-24', country: 'DE' };
const SECOND_VALUES = { ageBand: null, country: 'KZ' };

let app;
beforeEach(async () => {
  app = await launchOnboardedApp();
});

async function saveValues(values) {
  await app.dispatch(saveDemographics(values)).unwrap();
  await advanceTime(1);
}

async function saveRefusedValues(values) {
  app.server.primary.injectFault({ type: 'error', code: 'validationFailed' }, { count: 1 });
  await saveValues(values);
  return app.select(selectQueueStatus).failedItems[0];
}

it('shows an offline change at once', async () => {
  app.device.setOnline(false);
  await saveValues(FIRST_VALUES);
  expect(app.select(selectDemographics)).toEqual(FIRST_VALUES);
});

it('uploads an offline change after a restart', async () => {
  app.device.setOnline(false);
  await saveValues(FIRST_VALUES);
  app = await launchApp(app);
  app.device.setOnline(true);
  await advanceTime();
  expect(app.getServerUser()).toMatchObject(FIRST_VALUES);
});

it('uploads a change made during an upload', async () => {
  app.server.injectFault({ type: 'delay', delayMs: 1_000 });
  await saveValues(FIRST_VALUES);
  await saveValues(SECOND_VALUES);
  await advanceTime(2_000);
  expect(app.getServerUser()).toMatchObject(SECOND_VALUES);
});

it('replaces values that a device with a fast clock has set', async () => {
  const demographicsChangedAt = new Date(Date.now() + 3_600_000);
  Object.assign(app.getServerUser(), FIRST_VALUES, { demographicsChangedAt });
  await app.dispatch(refreshAccount()).unwrap();
  await saveValues(SECOND_VALUES);
  expect(app.getServerUser()).toMatchObject(SECOND_VALUES);
});

it('keeps a change pending after a 200 that did not come from the API', async () => {
  app.server.injectFault({ type: 'proxyResponse', status: 200, body: '{}' });
  await saveValues(FIRST_VALUES);
  expect(app.select(selectQueueStatus).pendingCount).toBe(1);
});

it('sends a refused change again on retry', async () => {
  const failedItem = await saveRefusedValues(FIRST_VALUES);
  await app.dispatch(retryOutboxItem(failedItem.id)).unwrap();
  await advanceTime();
  expect(app.getServerUser()).toMatchObject(FIRST_VALUES);
});

it('restores the server values when a refused change is discarded', async () => {
  await saveValues(FIRST_VALUES);
  const failedItem = await saveRefusedValues(SECOND_VALUES);
  await app.dispatch(discardOutboxItem(failedItem.id)).unwrap();
  expect(app.select(selectDemographics)).toEqual(FIRST_VALUES);
});
