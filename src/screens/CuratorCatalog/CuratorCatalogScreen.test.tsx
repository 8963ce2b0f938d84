import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../dev/fake-server/createFakeServer';
import { createDilemma } from '../../../dev/fake-server/curator/dilemmas';
import { buildCatalog } from '../../../dev/testing/builders';
import {
  openCatalogEditor,
  openDilemmaEditor,
  renderCuratorApp,
} from '../../../dev/testing/curatorActions';
import {
  fillField,
  pressButton,
  pressElement,
  renderOnboardedApp,
} from '../../../dev/testing/renderApp';

const queryButton = (name) => screen.queryByRole('button', { name });

it('offers a player no way into the editor', async () => {
  await renderOnboardedApp();
  expect(queryButton('Add title')).toBeNull();
  await pressElement('tab', 'Settings');
  expect(queryButton('Catalog editor')).toBeNull();
});

it('shows the status and the vote count of a dilemma and of its title', async () => {
  const { server } = await renderCuratorApp();
  server.castVotes('dilemma-1-a', 3);
  await openCatalogEditor();
  expect(queryButton(/Setup of dilemma-1/)).toHaveTextContent(/Published.*3 votes/);
  expect(queryButton(/Name of title-1/)).toHaveTextContent(/Published.*3 votes/);
});

it('filters drafts and says what each lacks', async () => {
  const { server } = await renderCuratorApp();
  createDilemma(server.database, { titleId: 'title-1', setupEn: 'A sketch' });
  await openCatalogEditor();
  await pressElement('radio', 'Drafts');
  expect(queryButton(/A sketch/)).toHaveTextContent(/Needs Russian scene, two options/);
  expect(queryButton(/Setup of/)).toBeNull();
});

it('finds a dilemma by its scene in the other language', async () => {
  await renderCuratorApp();
  await openCatalogEditor();
  await fillField('Search titles and scenes', 'ЗАВЯЗКА dilemma-2');
  expect(queryButton(/Setup of/)).toHaveTextContent(/dilemma-2/);
});

it('filters the items that hold unsaved text', async () => {
  await renderCuratorApp();
  await openDilemmaEditor();
  await fillField('Scene · Russian', 'Новая сцена');
  await pressButton('Back');
  await pressElement('radio', 'Unsaved');
  expect(queryButton(/Setup of/)).toHaveTextContent(/dilemma-1.*Unsaved/);
});

it('renders only the first rows of 600 dilemmas', async () => {
  await renderCuratorApp(createFakeServer(buildCatalog(20, 30)));
  await openCatalogEditor();
  expect(screen.getByText('20 titles · 600 dilemmas')).toBeOnTheScreen();
  expect(screen.getAllByText(/Setup of/).length).toBeLessThan(40);
});

it('says that the catalog is empty', async () => {
  await renderCuratorApp(createFakeServer());
  await openCatalogEditor();
  expect(screen.getByText('The catalog is empty')).toBeOnTheScreen();
});

it('shows a skeleton while the lists load', async () => {
  const { server } = await renderCuratorApp();
  server.injectFault({ type: 'hang' }, { route: 'GET /curator' });
  await openCatalogEditor();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads the list when the connection returns', async () => {
  const app = await renderCuratorApp();
  await app.setOnline(false);
  await openCatalogEditor();
  expect(screen.getByText('The editor needs a connection')).toBeOnTheScreen();
  await app.setOnline(true);
  expect(queryButton(/Setup of dilemma-1/)).toBeOnTheScreen();
});

it('loads the list on Retry after a server error', async () => {
  const { server } = await renderCuratorApp();
  server.injectFault({ type: 'error', code: 'internalError' }, { route: 'GET /curator' });
  await openCatalogEditor();
  server.clearFaults();
  await pressButton('Retry');
  expect(queryButton(/Setup of dilemma-1/)).toBeOnTheScreen();
});

it('explains revoked access and then removes the editor', async () => {
  const app = await renderCuratorApp();
  app.getServerUser().isCurator = false;
  await openCatalogEditor();
  expect(screen.getByText('You’re no longer a curator')).toBeOnTheScreen();
  await pressButton('Browse titles');
  await pressElement('tab', 'Settings');
  expect(queryButton('Catalog editor')).toBeNull();
});
