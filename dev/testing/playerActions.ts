import { fireEvent, screen } from '@testing-library/react-native';
import type { CatalogContent } from '../fake-server/database';
import { createFakeServer } from '../fake-server/createFakeServer';
import { buildCatalog } from './builders';
import { pressButton, pressElement, renderApp } from './renderApp';
import { launchOnboardedApp } from './testApp';

/** Returns a server with `title-1` to `title-3`, two dilemmas each, overwritten by `content`. */
export function createCatalogServer(content: CatalogContent = {}) {
  const server = createFakeServer(buildCatalog(3, 2));
  server.saveContent(content);
  return server;
}

/** Returns an app without screens whose account has confirmed `optionIds`, in that order. */
export async function launchAnsweredApp(optionIds: string[], server = createCatalogServer()) {
  const app = await launchOnboardedApp({ server });
  for (const optionId of optionIds) await app.chooseOption(optionId);
  return app;
}

/** Renders Home for an account that has confirmed `optionIds`, in that order. */
export async function renderAnsweredApp(optionIds: string[], server = createCatalogServer()) {
  return renderApp(await launchAnsweredApp(optionIds, server));
}

export function openTab(name: string): Promise<void> {
  return pressElement('tab', name);
}

/** Selects and confirms `optionId` on the Dilemma screen. */
export async function confirmOption(optionId: string): Promise<void> {
  await pressElement('radio', `Text of ${optionId}`);
  await pressButton('Confirm');
}

/** Returns before any promise settles, so the write or request that the button starts is pending. */
export function pressButtonSync(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

/** Returns the index of the FlashList cell that contains `element`, or 0 outside a list. */
function getCellIndex(element: ReturnType<typeof getHeading> | null): number {
  if (!element) return 0;
  const index: unknown = element.props.index;
  return typeof index === 'number' ? index : getCellIndex(element.parent);
}

/** Returns each visible text that matches `pattern`, from top to bottom. */
export function listTexts(pattern: RegExp): string[] {
  // FlashList positions its recycled cells absolutely, so the tree order is not the visual order.
  return screen
    .queryAllByText(pattern)
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map(({ children }) => children.filter((child) => typeof child === 'string').join(''));
}

/** The titles of the default test catalog, in Home's order. */
export const ALL_TITLE_NAMES = ['Name of title-1', 'Name of title-2', 'Name of title-3'];

export function listTitleNames(): string[] {
  return listTexts(/^Name of title/);
}
