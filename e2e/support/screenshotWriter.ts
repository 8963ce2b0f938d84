import path from 'node:path';
import type { Page } from '@playwright/test';
import { createSafeAreaRule } from '../../dev/browser/safeArea';
import type { Locale } from '../../src/domain/locale';
import { SCREENSHOT_DIRECTORY } from './outputDirectories';
import { waitUntilRendered } from './rendering';
import type { ScreenState, StateInspector } from './scenarioDriver';

/** The order alternates the color schemes, so that each step changes one setting. */
const DEVICES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 }, colorSchemes: ['dark', 'light'] },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 }, colorSchemes: ['light', 'dark'] },
] as const;

/** Runs in the page. Scrolls the current screen to `pageIndex` and reports whether more follows. */
function scrollToPage(pageIndex: number): boolean {
  const overlapHeight = 40;
  const scrollView = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].find(
    (element) => element.clientHeight > 0 && getComputedStyle(element).overflowY === 'auto',
  );
  if (!scrollView) return false;
  scrollView.scrollTop = pageIndex * (scrollView.clientHeight - overlapHeight);
  return scrollView.scrollHeight - scrollView.clientHeight - scrollView.scrollTop > overlapHeight;
}

async function captureState(page: Page, { anchor, isLong }: ScreenState, pathPrefix: string) {
  if (!isLong) await anchor.scrollIntoViewIfNeeded();
  let hasNextPage = true;
  for (let pageIndex = 0; hasNextPage; pageIndex += 1) {
    hasNextPage = isLong === true && (await page.evaluate(scrollToPage, pageIndex));
    await waitUntilRendered(page);
    await page.screenshot({ path: `${pathPrefix}-${formatIndex(pageIndex)}.png` });
  }
}

function formatIndex(index: number): string {
  return String(index + 1).padStart(2, '0');
}

/** Writes `<locale>-<size>-<scheme>/<scenario>.<state>-<state name>-<page>.png`. */
export function createScreenshotWriter(
  page: Page,
  locale: Locale,
  scenarioIndex: number,
): StateInspector {
  let stateIndex = 0;
  return async (state) => {
    const fileName = `${formatIndex(scenarioIndex)}.${formatIndex(stateIndex)}-${state.name}`;
    stateIndex += 1;
    for (const { width, height, insets, colorSchemes } of DEVICES) {
      await page.addStyleTag({ content: createSafeAreaRule(insets) });
      await page.setViewportSize({ width, height });
      await waitUntilRendered(page);
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        const directoryName = `${locale}-${width}x${height}-${colorScheme}`;
        await captureState(page, state, path.join(SCREENSHOT_DIRECTORY, directoryName, fileName));
      }
    }
    if (state.isLong) await page.evaluate(scrollToPage, 0);
  };
}
