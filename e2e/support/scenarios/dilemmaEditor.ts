import { runQuery } from '../../../dev/backend/database';
import { CURATOR_EMAIL, launchAsCurator, openCatalogEditor } from '../editorActions';
import type { ScenarioDriver } from '../scenarioDriver';
import { findDilemma, findTitle } from '../starterData';

async function visitCatalogList(driver: ScenarioDriver) {
  const { t, backend, page } = driver;
  await openCatalogEditor(driver.phone);
  await driver.inspectState('editor', page.getByRole('searchbox'));
  await driver.selectRadio(t('curator.list.filters.retired'));
  await driver.inspectState('editor-no-matches', t('curator.list.noMatches'));
  await driver.pressButtons(t('curator.list.showAll'));

  const titleName = driver.localizeField(await findTitle(backend, 'the-dark-knight'), 'name');
  await driver.fillSearchField(titleName);
  const counts = [
    t('curator.list.titleCount', { count: 1 }),
    t('curator.list.dilemmaCount', { count: 3 }),
  ];
  await driver.inspectState('editor-search', counts.join(' · '));
  await driver.pressRow(titleName);
  await driver.inspectState('title-form', t('curator.titles.edit'), { isLong: true });
}

async function visitPreview(driver: ScenarioDriver) {
  const { t, locale } = driver.phone;
  // A blank translation shows the language marker.
  const headingLabel = t(`curator.labelIn.${locale}`, { label: t('curator.fields.heading') });
  await driver.fillField(headingLabel, '');
  await driver.pressButtons(t('curator.preview'));
  await driver.selectOption(1);
  await driver.inspectState('dilemma-preview', t('result.yourChoice'), { isLong: true });
  await driver.goBack();
}

async function visitSavePrompts(driver: ScenarioDriver) {
  const { t, backend } = driver;
  await driver.pressButtons(t('common.save'));
  await driver.inspectState('votes-sheet', t('curator.prompts.votes.message'));
  await runQuery(backend.databaseUrl, 'update dilemmas set version = version + 1');
  await driver.pressButtons(t('curator.prompts.votes.confirm'));
  await driver.inspectState('conflict-sheet', t('curator.prompts.conflict.title'));
  await driver.pressButtons(t('curator.prompts.conflict.loadLatest'));
}

async function visitRevokedAccess(driver: ScenarioDriver) {
  const { t, backend } = driver;
  // Closes the dilemma form, the title form and the list.
  await driver.pressButtons(t('common.back'), t('common.back'), t('common.back'));
  await runQuery(backend.databaseUrl, 'update users set is_curator = false');
  await openCatalogEditor(driver.phone);
  await driver.inspectState('editor-revoked', t('curator.revoked.title'));
}

export async function visitDilemmaEditor(driver: ScenarioDriver): Promise<void> {
  const { t, backend, page, phone } = driver;
  await launchAsCurator(phone, backend);
  await driver.inspectToast('signed-in', t('signIn.done', { email: CURATOR_EMAIL }));
  await driver.inspectState('home-curator', page.getByRole('searchbox'));
  await visitCatalogList(driver);

  const dilemma = await findDilemma(backend, 'the-dark-knight/the-letter');
  await driver.pressRow(driver.localizeField(dilemma, 'name'));
  await driver.inspectState('dilemma-form', t('curator.dilemmas.edit'), { isLong: true });
  await driver.pressRow(t('curator.fields.conceptId'));
  await driver.inspectAndCloseSheet('concept-sheet');
  await driver.pressRow(t('curator.dilemmas.retire.action'));
  await driver.inspectAndCloseSheet('retire-sheet');
  await visitPreview(driver);
  await visitSavePrompts(driver);
  await visitRevokedAccess(driver);
}
