import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { serializeTitle } from '../catalog/catalog-responses.js';
import { findMissingTitleFields } from '../catalog/content.rules.js';
import { CatalogEdit } from '../catalog/editing/catalog-edit.js';
import { FIRST_VERSION } from '../catalog/editing/content-changes.js';
import {
  createTitle,
  deleteTitle,
  setTitlePoster,
  updateTitle,
} from '../catalog/editing/edit-title.js';
import { countVotes } from '../catalog/repositories/dilemmas.repository.js';
import { findTitle, listTitles, type Title } from '../catalog/repositories/titles.repository.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { ApiError } from '../errors/api-error.js';
import { assertIdUnused } from './assert-id-unused.js';
import type { CreateTitleRequest, CuratorTitle, UpdateTitleRequest } from './curator.schemas.js';
import { generateSlug } from './generate-slug.js';

@Injectable()
export class CuratorTitlesService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async listTitles(): Promise<CuratorTitle[]> {
    const titles = await listTitles(this.database);
    const voteCounts = await countVotes(this.database, 'titleId');
    return titles.toReversed().map((title) => toCuratorTitle(title, voteCounts));
  }

  getTitle(id: string): Promise<CuratorTitle> {
    return readCuratorTitle(this.database, id);
  }

  createTitle(userId: string, request: CreateTitleRequest): Promise<CuratorTitle> {
    const { id = randomUUID(), ...changes } = request;
    return CatalogEdit.run(this.database, async (edit) => {
      const stored = await findTitle(edit.transaction, id);
      if (stored) {
        await updateTitle(edit, stored, changes, FIRST_VERSION);
      } else {
        await assertIdUnused(edit.transaction, id);
        const identity = { id, slug: generateSlug(changes.nameEn), createdBy: userId };
        await createTitle(edit, identity, changes);
      }
      return readCuratorTitle(edit.transaction, id);
    });
  }

  updateTitle(id: string, { version, ...changes }: UpdateTitleRequest): Promise<CuratorTitle> {
    return CatalogEdit.run(this.database, async (edit) => {
      await updateTitle(edit, await getStoredTitle(edit.transaction, id), changes, version);
      return readCuratorTitle(edit.transaction, id);
    });
  }

  /** A null `image` removes the poster. */
  async setPoster(id: string, image: Buffer | null): Promise<CuratorTitle> {
    // Loaded on first use, because libvips takes about 20 MB and uploads are rare.
    const { renderPoster } = await import('../posters/render-poster.js');
    // Rendering is slow, so it happens before the revision lock is taken.
    const poster = image && (await renderPoster(image));
    return CatalogEdit.run(this.database, async (edit) => {
      await setTitlePoster(edit, id, poster);
      return readCuratorTitle(edit.transaction, id);
    });
  }

  deleteTitle(id: string): Promise<void> {
    return CatalogEdit.run(this.database, async (edit) => {
      await deleteTitle(edit, await getStoredTitle(edit.transaction, id));
    });
  }
}

async function getStoredTitle(database: Database, id: string): Promise<Title> {
  const title = await findTitle(database, id);
  if (!title) throw new ApiError('notFound', `No title has id ${id}.`);
  return title;
}

async function readCuratorTitle(database: Database, id: string): Promise<CuratorTitle> {
  const title = await getStoredTitle(database, id);
  return toCuratorTitle(title, await countVotes(database, 'titleId', { titleId: id }));
}

function toCuratorTitle(title: Title, voteCounts: Map<string, number>): CuratorTitle {
  return {
    ...serializeTitle(title),
    tags: title.tags,
    version: title.version,
    voteCount: voteCounts.get(title.id) ?? 0,
    missingFields: findMissingTitleFields(title),
  };
}
