import { type BalanceResult, findOneSidedAxes, measureBalance } from './balance.js';
import { checkCompleteness } from '../check-completeness.js';
import { checkWriting } from './check-writing.js';
import { combineErrors, type FileError, formatFileError } from '../file-error.js';
import type { CatalogFiles, TitleFile } from '../read-catalog.js';

interface CheckResult {
  isValid: boolean;
  /** Holds all counts and balance figures, whatever `isValid` is. */
  report: string;
}

/** Writing and balance rules apply to published content only, since players see no other. */
export function checkCatalog(catalog: CatalogFiles): CheckResult {
  const titles = selectPublishedContent(catalog.titles);
  const publishedCatalog = { ...catalog, titles };
  const errors = combineErrors(catalog.formatErrors, [
    ...checkCompleteness(catalog),
    ...checkWriting(publishedCatalog),
    ...titles.flatMap(checkAxisSigns),
  ]);
  const balance = measureBalance(
    titles.flatMap((title) => title.dilemmas),
    titles.flatMap((title) => title.tags),
  );
  const failedFigureCount = balance
    .flatMap((result) => result.figures)
    .filter((figure) => !figure.isWithinLimit).length;

  const sections = [
    formatCounts(publishedCatalog),
    ...balance.map(formatBalanceResult),
    errors.map(formatFileError).join('\n'),
    `File errors: ${errors.length}. Balance figures outside their limits: ${failedFigureCount}.`,
  ];
  return {
    isValid: errors.length === 0 && failedFigureCount === 0,
    report: sections.filter((section) => section !== '').join('\n\n'),
  };
}

function selectPublishedContent(titles: TitleFile[]): TitleFile[] {
  const isPublished = ({ status }: { status: string }) => status === 'published';
  return titles
    .filter(isPublished)
    .map((title) => ({ ...title, dilemmas: title.dilemmas.filter(isPublished) }));
}

function checkAxisSigns({ file, dilemmas }: TitleFile): FileError[] {
  return dilemmas.flatMap((dilemma) =>
    findOneSidedAxes(dilemma).map((axis) => ({
      file,
      field: `${dilemma.field}.options`,
      message: `Expected ${axis} weights of both signs, or all zero`,
    })),
  );
}

function formatCounts({ titles, concepts }: CatalogFiles): string {
  const dilemmas = titles.flatMap((title) => title.dilemmas);
  return [
    'Published content',
    formatRow('titles', titles.length),
    formatRow('series', titles.filter((title) => title.type === 'series').length),
    formatRow('psychology-themed', titles.filter((title) => title.isPsychologyThemed).length),
    formatRow('posters', titles.filter((title) => title.posterFile !== null).length),
    formatRow('dilemmas', dilemmas.length),
    formatRow('options', dilemmas.flatMap((dilemma) => dilemma.options).length),
    formatRow('concepts', concepts.length),
  ].join('\n');
}

function formatBalanceResult({ description, figures }: BalanceResult): string {
  const rows = figures.map(
    ({ label, value, isWithinLimit }) => formatRow(label, value) + (isWithinLimit ? '' : '  FAIL'),
  );
  return [description, ...rows].join('\n');
}

function formatRow(label: string, value: number): string {
  const roundedValue = Number(value.toFixed(3));
  return `  ${label.padEnd(32)}${String(roundedValue).padStart(8)}`;
}
