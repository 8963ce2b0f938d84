import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { waitUntilRendered } from './support/rendering';
import { defineScenarioTests } from './support/scenarios';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTORS = ['input', 'textarea', ...CONTROL_ROLES.map((role) => `[role=${role}]`)];

async function listSeriousViolations(page: Page) {
  // The legacy mode omits only cross-origin frames, and saves opening a page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function listSmallControls(page: Page) {
  const controls = await page
    .locator(CONTROL_SELECTORS.join())
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
        label: ariaLabel ?? textContent,
        width: offsetWidth,
        height: offsetHeight,
      })),
    );
  return controls.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}

// The narrowest supported phone has the smallest controls.
test.use({ viewport: { width: 320, height: 568 } });
// All scenarios run in one worker, so the starter catalog is imported once.
test.describe.configure({ mode: 'default', timeout: 300_000 });

defineScenarioTests('en', (page) => async ({ name }) => {
  expect.soft(await listSmallControls(page), `small controls in ${name}`).toEqual([]);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitUntilRendered(page);
    const violations = await listSeriousViolations(page);
    expect.soft(violations, `axe violations in ${name}, ${colorScheme}`).toEqual([]);
  }
});
