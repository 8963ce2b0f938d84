import { getCountryName } from '../../../src/i18n/countries';
import { createCurator, type Curator } from '../curator';
import { launchAndOnboard, openDilemma } from '../player';
import type { ScenarioDriver } from '../scenarioDriver';

const LONG_TITLE = {
  type: 'series',
  nameEn: 'Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb',
  nameRu: 'Доктор Стрейнджлав, или Как я научился не волноваться и полюбил атомную бомбу',
} as const;

const LONG_DILEMMA = {
  spoiler: true,
  seasonNumber: 12,
  headingEn: 'An intercontinental misunderstanding in the War Room',
  headingRu: 'Межконтинентальное недоразумение в командном пункте',
  characterNameEn: 'an exchange officer of the Royal Air Force',
  characterNameRu: 'прикомандированный офицер Королевских военно-воздушных сил',
  options: [2, 1, -1, -2].map((weight, index) => ({
    textEn: `Transmit recall code ${index + 1}, whatever the general has ordered, and answer for it before a court-martial if anyone is left to hold one.`,
    textRu: `Передам код отзыва № ${index + 1}, что бы ни приказал генерал, и отвечу за это перед трибуналом, если будет кому его созвать.`,
    wPragIdeal: weight,
    wIndColl: -weight,
    wTruthMercy: weight,
  })),
};

async function visitMinimalContent(driver: ScenarioDriver, curator: Curator) {
  const { t, phone } = driver;
  const { id, titleId } = await curator.createDilemma({ headingEn: '', headingRu: '' });
  await phone.openLink(`understudy://title/${titleId}`);
  await driver.inspectState('minimal-title', t('title.start'));
  await driver.pressButtons(t('title.start'));
  await driver.inspectState('minimal-dilemma', t('dilemma.confirm'));
  await driver.confirmOption(1);
  await driver.inspectState('minimal-result', t('stats.locked', { threshold: 50, total: 1 }));
  await driver.pressButtons(t('result.backToTitle.film'), t('common.back'));

  await driver.selectRadio(t('home.filters.unanswered'));
  await driver.inspectState('home-all-answered', t('home.allAnswered'));
  await driver.pressButtons(t('home.showAll'));

  await curator.api.post(`/curator/dilemmas/${id}/retire`, {});
  await openDilemma(phone, id);
  await driver.inspectState('dilemma-retired', t('title.unavailable.answered'));
  await driver.goBack();
}

async function visitLongContent(driver: ScenarioDriver, curator: Curator) {
  const { t, backend, phone } = driver;
  const title = await curator.createTitle(LONG_TITLE);
  const { options } = await curator.createDilemma({ ...LONG_DILEMMA, titleId: title.id });
  for (const { id } of options.slice(1)) {
    await backend.castVotes(id, 200, { country: 'VC' });
    await backend.castVotes(id, 200);
  }

  const titleName = driver.localizeField(title, 'name');
  await phone.resumeFromBackground();
  await driver.inspectState('long-home', titleName);
  await driver.pressRow(titleName);
  await driver.inspectState('long-title', t('title.start'), { isLong: true });
  await driver.pressButtons(t('title.start'), t('dilemma.spoilerCover.reveal'));
  await driver.inspectState('long-dilemma', t('dilemma.confirm'));
  await driver.confirmOption(0);
  await driver.inspectState('long-result', t('stats.you'), { isLong: true });
  await driver.selectRadio(t('stats.breakdowns.country'));
  await driver.inspectState('long-result-by-country', getCountryName('VC', phone.locale));
}

export async function visitUnusualContent(driver: ScenarioDriver): Promise<void> {
  const curator = await createCurator(driver.backend);
  await launchAndOnboard(driver.phone);
  await visitMinimalContent(driver, curator);
  await visitLongContent(driver, curator);
}
