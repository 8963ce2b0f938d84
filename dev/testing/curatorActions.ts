import { createFakeServer } from '../fake-server/createFakeServer';
import { buildCatalog } from './builders';
import { pressButton, pressElement, renderApp } from './renderApp';
import { advanceTime, launchOnboardedApp } from './testApp';

const CURATOR_EMAIL = 'curator@example.com';

/** Renders Home for a curator, by default with `title-1`, `title-2` and one dilemma in each. */
export async function renderCuratorApp(server = createFakeServer(buildCatalog(2, 1))) {
  server.grantCurator(CURATOR_EMAIL);
  const app = await launchOnboardedApp({ server });
  await app.signIn(CURATOR_EMAIL);
  await advanceTime();
  return renderApp(app);
}

export async function openCatalogEditor(): Promise<void> {
  await pressElement('tab', 'Settings');
  await pressButton('Catalog editor');
}

/** Opens the form of `dilemma-1` from any tab. */
export async function openDilemmaEditor(): Promise<void> {
  await openCatalogEditor();
  await pressButton(/Setup of dilemma-1/);
}
