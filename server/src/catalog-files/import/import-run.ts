import type { CatalogEdit } from '../../catalog/editing/catalog-edit.js';
import { hasChanges } from '../../catalog/editing/content-changes.js';
import { ApiError } from '../../errors/api-error.js';
import type { FileError, FileLocation } from '../file-error.js';

export const IMPORT_KINDS = ['concepts', 'titles', 'dilemmas', 'posters'] as const;
export const IMPORT_OUTCOMES = ['added', 'updated', 'deleted', 'unchanged', 'skipped'] as const;

export interface ImportOptions {
  directory: string;
  isUpdateAllowed: boolean;
}

export interface ImportRecord extends FileLocation {
  kind: (typeof IMPORT_KINDS)[number];
  /** `skipped`: the item differs from the stored one, and updates are not allowed. */
  outcome: (typeof IMPORT_OUTCOMES)[number];
}

/** The state of one import transaction: what was done with each item, and what was refused. */
export class ImportRun {
  readonly records: ImportRecord[] = [];
  readonly errors: FileError[] = [];

  constructor(
    readonly edit: CatalogEdit,
    readonly isUpdateAllowed: boolean,
  ) {}

  /** Calls `write` if the item is new, or if it has changes and updates are allowed. */
  async importItem<Item>(
    source: Omit<ImportRecord, 'outcome'>,
    stored: Item | undefined,
    changes: Partial<NoInfer<Item>>,
    write: () => Promise<void>,
  ): Promise<void> {
    const outcome = this.getOutcome(stored, changes);
    this.records.push({ ...source, outcome });
    if (outcome !== 'added' && outcome !== 'updated') return;
    try {
      await write();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const field = [source.field, error.fieldErrors?.[0]?.field].filter(Boolean).join('.');
      this.errors.push({ file: source.file, field, message: error.message });
    }
  }

  private getOutcome<Item>(stored: Item | undefined, changes: Partial<Item>) {
    if (stored === undefined) return 'added';
    if (!hasChanges<Item>(stored, changes)) return 'unchanged';
    return this.isUpdateAllowed ? 'updated' : 'skipped';
  }
}
