import { lightFormat } from 'date-fns/lightFormat';
import { AXES, getWeight, mapAxes } from '../../domain/axes';
import type { Locale } from '../../domain/locale';
import { localizeField } from '../../domain/localizedText';
import { createCsvFile } from '../../services/export/createCsvFile';
import { createAppThunk } from '../createAppThunk';
import { selectLocale } from '../preferences/preferencesSlice';
import { selectCountedAnswers, type CountedAnswer } from './votesSelectors';

const COLUMNS = ['answeredAt', 'title', 'year', 'dilemma', 'answer', ...AXES] as const;
type Column = (typeof COLUMNS)[number];

type ExportHeaders = Record<Column, string>;

function createRow({ vote, option, dilemma, title }: CountedAnswer, locale: Locale) {
  const cells: Record<Column, string | number> = {
    // Local time, in a format that spreadsheets parse as a date.
    answeredAt: lightFormat(vote.answeredAt, 'yyyy-MM-dd HH:mm:ss'),
    title: localizeField(title, 'name', locale).text,
    year: title.year,
    dilemma: localizeField(dilemma, 'setup', locale).text,
    answer: localizeField(option, 'text', locale).text,
    ...mapAxes((axis) => getWeight(option, axis)),
  };
  return COLUMNS.map((column) => cells[column]);
}

/** Opens the share sheet with a CSV file. Like the share sheet, it may never settle. */
export const exportAnswers = createAppThunk(
  'votes/export',
  (headers: ExportHeaders, { getState, extra }) => {
    const locale = selectLocale(getState());
    const file = createCsvFile(`understudy-answers-${lightFormat(Date.now(), 'yyyy-MM-dd')}.csv`, [
      COLUMNS.map((column) => headers[column]),
      ...selectCountedAnswers(getState()).map((answer) => createRow(answer, locale)),
    ]);
    return extra.adapters.shareSheet.shareFile(file);
  },
);
