import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Backend } from '../../dev/backend/startBackend';
import { localizeField, type Bilingual } from '../../src/domain/localizedText';
import { interceptRequests } from './faults';
import type { Phone } from './phone';
import { getButton, getText, openTab, selectRadio } from './player';
import { runWithPausedTimers, waitUntilRendered } from './rendering';

export interface ScreenState {
  name: string;
  /** The element that distinguishes this state from the previous one. */
  anchor: Locator;
  /** True when the state has content of its own below the viewport. */
  isLong?: boolean;
}

export type StateInspector = (state: ScreenState) => Promise<void>;

/** Operates the app in either language, and passes each state of a scenario to `inspector`. */
export class ScenarioDriver {
  readonly t: TFunction;
  readonly page: Page;

  constructor(
    readonly phone: Phone,
    readonly backend: Backend,
    private readonly inspector: StateInspector,
  ) {
    this.t = phone.t;
    this.page = phone.page;
  }

  localizeField<Field extends string>(record: Bilingual<NoInfer<Field>>, field: Field): string {
    return localizeField(record, field, this.phone.locale).text;
  }

  /** Of two buttons with one label, the last is in the open sheet. */
  async pressButtons(...labels: string[]): Promise<void> {
    for (const label of labels) await getButton(this.phone, label).last().click();
  }

  /** Presses the row or the card in which `text` is one line. */
  async pressRow(text: string): Promise<void> {
    const line = this.page.getByText(text, { exact: true });
    await this.page.getByRole('button').filter({ has: line }).first().click();
  }

  goBack(): Promise<void> {
    return this.pressButtons(this.t('common.back'));
  }

  openTab(name: 'Home' | 'Profile' | 'Settings'): Promise<void> {
    return openTab(this.phone, this.t(`common.tabs.${name}`));
  }

  selectRadio(label: string): Promise<void> {
    return selectRadio(this.phone, label);
  }

  async selectOption(optionIndex: number): Promise<void> {
    const group = this.page.getByRole('radiogroup', { name: this.t('dilemma.question') });
    await group.getByRole('radio').nth(optionIndex).click();
  }

  async confirmOption(optionIndex: number): Promise<void> {
    await this.selectOption(optionIndex);
    await this.pressButtons(this.t('dilemma.confirm'));
    await getButton(this.phone, this.t('dilemma.confirm')).waitFor({ state: 'hidden' });
  }

  fillField(label: string, text: string): Promise<void> {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  fillSearchField(query: string): Promise<void> {
    return this.page.getByRole('searchbox').fill(query);
  }

  /** Waits for `anchor`, which is an element or its whole text, and inspects the screen. */
  inspectState(name: string, anchor: string | Locator, options?: Pick<ScreenState, 'isLong'>) {
    const locator = (typeof anchor === 'string' ? getText(this.phone, anchor) : anchor).first();
    return runWithPausedTimers(this.page, async () => {
      await locator.waitFor();
      await waitUntilRendered(this.page);
      await this.inspector({ name, anchor: locator, ...options });
    });
  }

  async inspectAndCloseSheet(name: string): Promise<void> {
    await this.inspectState(name, this.page.getByRole('dialog'));
    await this.pressButtons(this.t('common.close'));
  }

  /** Returns after the toast has expired, because it covers the header. */
  async inspectToast(name: string, message: string): Promise<void> {
    await this.inspectState(name, message);
    await getText(this.phone, message).waitFor({ state: 'hidden' });
  }

  /** Inspects the skeleton and the error of the request to `path`, then retries it. */
  async inspectRequestStates(
    { name, path, errorMessage }: { name: string; path: string; errorMessage: string },
    startRequest: () => Promise<void>,
  ): Promise<void> {
    const interception = await interceptRequests(this.page, path);
    await startRequest();
    const skeletonBlock = this.page.getByRole('progressbar').locator('div');
    await this.inspectState(`${name}-loading`, skeletonBlock);
    interception.respondWithError(500, 'internalError');
    await this.inspectState(`${name}-error`, errorMessage);
    await interception.stop();
    await this.pressButtons(this.t('common.retry'));
  }
}
