import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { serializeDilemma } from '../catalog/catalog-responses.js';
import { findMissingDilemmaFields, getNextOrder } from '../catalog/content.rules.js';
import { CatalogEdit } from '../catalog/editing/catalog-edit.js';
import { FIRST_VERSION } from '../catalog/editing/content-changes.js';
import { createDilemma, deleteDilemma, updateDilemma } from '../catalog/editing/edit-dilemma.js';
import {
  countVotes,
  type Dilemma,
  findDilemma,
  listDilemmas,
} from '../catalog/repositories/dilemmas.repository.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { ApiError } from '../errors/api-error.js';
import { assertIdUnused } from './assert-id-unused.js';
import type {
  CreateDilemmaRequest,
  CuratorDilemma,
  DilemmaQuery,
  UpdateDilemmaRequest,
} from './curator.schemas.js';
import { toDilemmaChanges } from './dilemma-changes.js';
import { generateSlug } from './generate-slug.js';

@Injectable()
export class CuratorDilemmasService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async listDilemmas(query: DilemmaQuery): Promise<CuratorDilemma[]> {
    const dilemmas = await listDilemmas(this.database, query);
    const voteCounts = await countVotes(this.database, 'id', query);
    return dilemmas.map((dilemma) => toCuratorDilemma(dilemma, voteCounts));
  }

  getDilemma(id: string): Promise<CuratorDilemma> {
    return readCuratorDilemma(this.database, id);
  }

  createDilemma({ id = randomUUID(), ...fields }: CreateDilemmaRequest): Promise<CuratorDilemma> {
    return CatalogEdit.run(this.database, async (edit) => {
      const stored = await findDilemma(edit.transaction, id);
      const changes = toDilemmaChanges(fields, stored);
      if (stored) {
        await updateDilemma(edit, stored, changes, FIRST_VERSION);
      } else {
        await assertIdUnused(edit.transaction, id);
        const { titleId, headingEn } = fields;
        const identity = { id, titleId, slug: generateSlug(headingEn) };
        const order = getNextOrder(await listDilemmas(edit.transaction, { titleId }));
        await createDilemma(edit, identity, { order, ...changes });
      }
      return readCuratorDilemma(edit.transaction, id);
    });
  }

  updateDilemma(id: string, { version, ...fields }: UpdateDilemmaRequest): Promise<CuratorDilemma> {
    return CatalogEdit.run(this.database, async (edit) => {
      const stored = await getStoredDilemma(edit.transaction, id);
      await updateDilemma(edit, stored, toDilemmaChanges(fields, stored), version);
      return readCuratorDilemma(edit.transaction, id);
    });
  }

  deleteDilemma(id: string): Promise<void> {
    return CatalogEdit.run(this.database, async (edit) => {
      await deleteDilemma(edit, await getStoredDilemma(edit.transaction, id));
    });
  }
}

async function getStoredDilemma(database: Database, id: string): Promise<Dilemma> {
  const dilemma = await findDilemma(database, id);
  if (!dilemma) throw new ApiError('notFound', `No dilemma has id ${id}.`);
  return dilemma;
}

async function readCuratorDilemma(database: Database, id: string): Promise<CuratorDilemma> {
  const dilemma = await getStoredDilemma(database, id);
  return toCuratorDilemma(dilemma, await countVotes(database, 'id', { id }));
}

function toCuratorDilemma(dilemma: Dilemma, voteCounts: Map<string, number>): CuratorDilemma {
  return {
    ...serializeDilemma(dilemma),
    voteCount: voteCounts.get(dilemma.id) ?? 0,
    missingFields: findMissingDilemmaFields(dilemma),
  };
}
