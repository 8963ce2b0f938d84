import type { Database, Transaction } from '../../database/database.js';
import type { ContentStatus } from '../content.rules.js';
import {
  insertDeletion,
  lockRevision,
  storeRevision,
} from '../repositories/revisions.repository.js';
import { setTitleRevision } from '../repositories/titles.repository.js';

/** An open transaction that holds the revision lock, so edits commit in revision order. */
export class CatalogEdit {
  private isRevisionStored = false;

  private constructor(
    readonly transaction: Transaction,
    private readonly revision: number,
  ) {}

  /** Every write to the catalog, from the editor or the importer, runs inside `applyChanges`. */
  static run<Result>(database: Database, applyChanges: (edit: CatalogEdit) => Promise<Result>) {
    return database.transaction(async (transaction) => {
      const currentRevision = await lockRevision(transaction);
      return applyChanges(new CatalogEdit(transaction, currentRevision + 1));
    });
  }

  /** The first call increments the counter, so an edit without changes leaves it as it was. */
  async allocateRevision(): Promise<number> {
    if (!this.isRevisionStored) {
      this.isRevisionStored = true;
      await storeRevision(this.transaction, this.revision);
    }
    return this.revision;
  }

  async markTitleChanged(titleId: string): Promise<void> {
    await setTitleRevision(this.transaction, titleId, await this.allocateRevision());
  }

  /** No phone has received a draft, so its deletion is not reported. */
  async markDeleted({ id, status }: { id: string; status?: ContentStatus }): Promise<void> {
    if (status === 'draft') return;
    await insertDeletion(this.transaction, id, await this.allocateRevision());
  }
}
