import { parse } from 'papaparse';
import { createFakeServer } from '../../../dev/fake-server/createFakeServer';
import { buildDilemma, buildTitle } from '../../../dev/testing/builders';
import { launchOnboardedApp } from '../../../dev/testing/testApp';
import { exportAnswers, setLocale } from '..';

jest.useFakeTimers();

const HEADERS = {
  answeredAt: 'Дата',
  title: 'Название',
  year: 'Год',
  dilemma: 'Дилемма',
  answer: 'Ответ',
  pragIdeal: 'Идеализм',
  indColl: 'Коллектив',
  truthMercy: 'Милосердие',
};

async function exportAnswer(nameRu) {
  jest.setSystemTime(new Date(2026, 2, 8, 21, 5, 9));
  const server = createFakeServer({ titles: [buildTitle({ nameRu })], dilemmas: [buildDilemma()] });
  const app = await launchOnboardedApp({ server });
  app.dispatch(setLocale('ru'));
  await app.chooseOption('dilemma-1-a');
  await app.dispatch(exportAnswers(HEADERS)).unwrap();
  return app.device.mocks.shareSheet.shareFile.mock.lastCall[0];
}

async function exportTitleCell(nameRu) {
  return parse((await exportAnswer(nameRu)).content).data[1][1];
}

it('shares a CSV file with a byte order mark, CRLF line ends and numeric weights', async () => {
  expect(await exportAnswer('Брат')).toEqual({
    fileName: 'understudy-answers-2026-03-08.csv',
    mimeType: 'text/csv',
    content:
      '\uFEFFДата,Название,Год,Дилемма,Ответ,Идеализм,Коллектив,Милосердие\r\n' +
      '2026-03-08 21:05:09,Брат,2008,Завязка dilemma-1,Текст dilemma-1-a,2,0,-1\r\n',
  });
});

it('keeps commas, quotes and line breaks within one cell', async () => {
  const name = 'Я, "робот"\nчасть 2';
  expect(await exportTitleCell(name)).toBe(name);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=1+\n1'])(
  'escapes the formula %j',
  async (name) => {
    expect(await exportTitleCell(name)).toBe(`'${name}`);
  },
);
