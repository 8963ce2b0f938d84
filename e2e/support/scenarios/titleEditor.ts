import appManifest from '../../../app.json';
import { choosePoster, CURATOR_EMAIL, launchAsCurator, openCatalogEditor } from '../editorActions';
import { interceptRequests } from '../faults';
import type { ScenarioDriver } from '../scenarioDriver';

const TITLE_NAME = 'The Night Train';

async function visitEmptyEditor(driver: ScenarioDriver) {
  const { t, phone } = driver;
  await driver.inspectState('home-empty-curator', t('home.empty.curator'));
  await phone.goOffline();
  await openCatalogEditor(phone);
  await driver.inspectState('editor-offline', t('curator.offline.title'));
  await driver.inspectRequestStates(
    { name: 'editor', path: '/curator/', errorMessage: t('home.loadFailed') },
    () => phone.goOnline(),
  );
  await driver.inspectState('editor-empty', t('curator.list.empty'));
}

async function visitPosterUpload(driver: ScenarioDriver) {
  const { t, page, phone } = driver;
  await choosePoster(phone, appManifest.expo.icon);
  const interception = await interceptRequests(page, '/curator/titles/');
  await driver.pressButtons(t('curator.saveDraft'));
  await driver.inspectState('poster-uploading', page.getByRole('progressbar'));
  interception.respondWithError(500, 'internalError');
  await driver.inspectState('poster-error', t('curator.fieldErrors.posterNotSent'));
  await interception.stop();
}

async function visitUnsavedText(driver: ScenarioDriver) {
  const { t, phone } = driver;
  await driver.goBack();
  await phone.goOffline();
  await driver.inspectState('editor-unsaved-offline', t('curator.offline.list'));
  await driver.pressRow(TITLE_NAME);
  await driver.pressButtons(t('curator.saveDraft'));
  const message = t('curator.notSaved', { reason: t('errors.offline') });
  await driver.inspectState('title-form-restored-offline', message);
  await phone.goOnline();
  await driver.pressButtons(t('curator.discard.action'));
  await driver.inspectState('discard-sheet', t('curator.discard.title'));
  await driver.pressButtons(t('curator.discard.confirm'));
}

export async function visitTitleEditor(driver: ScenarioDriver): Promise<void> {
  const { t, backend, phone } = driver;
  await launchAsCurator(phone, backend);
  await driver.inspectToast('signed-in', t('signIn.done', { email: CURATOR_EMAIL }));
  await visitEmptyEditor(driver);

  await driver.pressButtons(t('home.addTitle'));
  await driver.fillField(t('curator.labelIn.en', { label: t('curator.fields.name') }), TITLE_NAME);
  await driver.selectRadio(t('common.poles.mercy'));
  await driver.inspectState('title-form-new', t('curator.titles.new'), { isLong: true });
  await visitPosterUpload(driver);
  await visitUnsavedText(driver);
  await driver.pressRow(t('curator.titles.delete.action'));
  await driver.inspectAndCloseSheet('delete-sheet');

  await driver.pressButtons(t('curator.addFirstDilemma'));
  await driver.inspectState('dilemma-form-new', t('curator.openTitle'));
  await driver.pressButtons(t('curator.options.add'), t('curator.publish'));
  await driver.inspectState('dilemma-form-errors', t('curator.required.setupEn'));
  await driver.inspectState('option-errors', t('curator.required.textRu'));
}
