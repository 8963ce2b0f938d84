import type { Page } from '@playwright/test';
import type { Locale } from '../../../src/domain/locale';
import { test } from '../fixtures';
import { installPausableTimers } from '../rendering';
import { ScenarioDriver, type StateInspector } from '../scenarioDriver';
import { visitAccount } from './account';
import { visitAnswering } from './answering';
import { visitDilemmaEditor } from './dilemmaEditor';
import { visitFirstLaunch } from './firstLaunch';
import { visitGroupGame, visitLargeGroupGame } from './groupGame';
import { visitIncompleteProfile, visitLongHistory, visitProfile } from './profile';
import { visitSync } from './sync';
import { visitTitleEditor } from './titleEditor';
import { visitUnusualContent } from './unusualContent';

/** Together, these open every screen in each of its states. */
const SCENARIOS = [
  { name: 'first launch', catalog: 'starter', visitStates: visitFirstLaunch },
  { name: 'answering', catalog: 'starter', visitStates: visitAnswering },
  { name: 'profile', catalog: 'starter', visitStates: visitProfile },
  { name: 'long history', catalog: 'starter', visitStates: visitLongHistory },
  { name: 'incomplete profile', catalog: 'empty', visitStates: visitIncompleteProfile },
  { name: 'account', catalog: 'empty', visitStates: visitAccount },
  { name: 'sync', catalog: 'empty', visitStates: visitSync },
  { name: 'group game', catalog: 'starter', visitStates: visitGroupGame },
  { name: 'eight players', catalog: 'starter', visitStates: visitLargeGroupGame },
  { name: 'title editor', catalog: 'empty', visitStates: visitTitleEditor },
  { name: 'dilemma editor', catalog: 'starter', visitStates: visitDilemmaEditor },
  { name: 'unusual content', catalog: 'empty', visitStates: visitUnusualContent },
] as const;

/** Declares one test for each scenario. `createInspector` is called once in each test. */
export function defineScenarioTests(
  locale: Locale,
  createInspector: (page: Page, scenarioIndex: number) => StateInspector,
): void {
  for (const [index, { name, catalog, visitStates }] of SCENARIOS.entries()) {
    test.describe(() => {
      test.use({ catalog, locale, contextOptions: { reducedMotion: 'reduce' } });

      test(`${name} (${locale})`, async ({ backend, page, phone }) => {
        await installPausableTimers(page);
        await visitStates(new ScenarioDriver(phone, backend, createInspector(page, index)));
      });
    });
  }
}
