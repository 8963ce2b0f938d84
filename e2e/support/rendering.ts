import type { Page } from '@playwright/test';

const PAUSE_ATTRIBUTE = 'data-timers-paused';

/** Runs in the page. A timeout of 2 s or more repeats until `pauseAttribute` is absent. */
function patchSetTimeout(pauseAttribute: string): void {
  const setNativeTimeout = window.setTimeout.bind(window);
  Object.assign(window, {
    setTimeout(callback: (...args: unknown[]) => void, delayMs = 0, ...args: unknown[]) {
      if (delayMs < 2000) return setNativeTimeout(callback, delayMs, ...args);
      const timerId = window.setInterval(() => {
        if (document.documentElement.hasAttribute(pauseAttribute)) return;
        window.clearInterval(timerId);
        callback(...args);
      }, delayMs);
      return timerId;
    },
  });
}

/** Enables `runWithPausedTimers` for every later launch. */
export async function installPausableTimers(page: Page): Promise<void> {
  await page.addInitScript(patchSetTimeout, PAUSE_ATTRIBUTE);
}

/**
 * Keeps toasts and pending requests from expiring during `action`. Playwright's clock would also
 * stop the short timers on which layout and axe depend.
 */
export async function runWithPausedTimers(page: Page, action: () => Promise<void>): Promise<void> {
  const togglePause = () =>
    page.evaluate((name) => document.documentElement.toggleAttribute(name), PAUSE_ATTRIBUTE);
  await togglePause();
  await action();
  await togglePause();
}

/** Waits until the images in the viewport have loaded and the document has stopped changing. */
export function waitUntilRendered(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const requiredIdleFrameCount = 4;
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => {
      idleFrameCount = 0;
    });
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });

    while (idleFrameCount < requiredIdleFrameCount) {
      await new Promise(requestAnimationFrame);
      const isLoading = [...document.images].some((image) => {
        const { top, bottom } = image.getBoundingClientRect();
        return !image.complete && bottom > 0 && top < innerHeight;
      });
      // A spinner's animation never ends, so only transitions count.
      const isAnimating = document.getAnimations().some((item) => item instanceof CSSTransition);
      idleFrameCount = isLoading || isAnimating ? 0 : idleFrameCount + 1;
    }
    observer.disconnect();
  });
}
