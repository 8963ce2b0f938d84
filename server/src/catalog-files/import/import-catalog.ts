import { CatalogEdit } from '../../catalog/editing/catalog-edit.js';
import type { Database } from '../../database/database.js';
import { checkCompleteness } from '../check-completeness.js';
import { type FileError, formatFileError, formatLocation, combineErrors } from '../file-error.js';
import { deleteOmittedConcepts, importConcepts } from './import-concepts.js';
import { importPosters, preparePosters } from './import-posters.js';
import {
  IMPORT_KINDS,
  IMPORT_OUTCOMES,
  type ImportOptions,
  type ImportRecord,
  ImportRun,
} from './import-run.js';
import { importTitles } from './import-titles.js';
import { readCatalog } from '../read-catalog.js';

/** The outcomes that the summary lists item by item. */
const DETAIL_LABELS: Partial<Record<ImportRecord['outcome'], string>> = {
  updated: 'updated',
  deleted: 'deleted',
  skipped: 'differs from the database; pass --update to apply it',
};

/** Imports everything in one transaction, or throws an error that lists every problem. */
export async function importCatalog(
  database: Database,
  options: ImportOptions,
): Promise<ImportRecord[]> {
  const catalog = await readCatalog(options.directory);
  const completenessErrors = checkCompleteness(catalog);
  const invalidFiles = new Set(completenessErrors.map((error) => error.file));
  const validTitles = catalog.titles.filter((title) => !invalidFiles.has(title.file));
  const posters = await preparePosters(database, catalog.titles, options);

  // The valid files are written even when others are invalid, because some errors depend on the
  // stored content. Throwing rolls the transaction back.
  return CatalogEdit.run(database, async (edit) => {
    const run = new ImportRun(edit, options.isUpdateAllowed);
    await importConcepts(run, catalog.concepts);
    await importTitles(run, validTitles);
    await importPosters(run, posters);
    await deleteOmittedConcepts(run, catalog.concepts);
    assertNoErrors(combineErrors(catalog.formatErrors, [...completenessErrors, ...run.errors]));
    return run.records;
  });
}

export function formatImportSummary(records: ImportRecord[]): string {
  const countLines = IMPORT_KINDS.map((kind) => {
    const counts = IMPORT_OUTCOMES.flatMap((outcome) => {
      const matches = records.filter(
        (record) => record.kind === kind && record.outcome === outcome,
      );
      return matches.length > 0 ? [`${matches.length} ${outcome}`] : [];
    });
    return `${kind}: ${counts.join(', ') || 'none'}`;
  });
  const detailLines = records.flatMap((record) => {
    const label = DETAIL_LABELS[record.outcome];
    return label ? [`${formatLocation(record)}: ${label}`] : [];
  });
  return [...detailLines, ...countLines].join('\n');
}

function assertNoErrors(errors: FileError[]): void {
  if (errors.length === 0) return;
  const lines = [...errors.map(formatFileError), `Nothing was imported. Errors: ${errors.length}.`];
  throw new Error(lines.join('\n'));
}
