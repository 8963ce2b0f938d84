import { getPosterUrl } from '../posters/poster-url.js';
import type { CatalogDilemma, CatalogTitle } from './catalog.schemas.js';
import type { Dilemma } from './repositories/dilemmas.repository.js';
import type { Title } from './repositories/titles.repository.js';

/** The fields that both players and curators receive. */
export function serializeTitle(title: Title) {
  return {
    id: title.id,
    type: title.type,
    nameEn: title.nameEn,
    nameRu: title.nameRu,
    year: title.year,
    synopsisEn: title.synopsisEn,
    synopsisRu: title.synopsisRu,
    posterUrl: title.posterId && getPosterUrl(title.posterId, 'large'),
    posterGridUrl: title.posterId && getPosterUrl(title.posterId, 'grid'),
    posterThumbhash: title.poster?.thumbhash ?? null,
    isPsychologyThemed: title.isPsychologyThemed,
    status: title.status,
    updatedAt: title.updatedAt.toISOString(),
  };
}

/** The fields that both players and curators receive. */
export function serializeDilemma({ slug, options, updatedAt, ...fields }: Dilemma) {
  return {
    ...fields,
    options: options.map(({ slug, ...option }, order) => ({ ...option, order })),
    updatedAt: updatedAt.toISOString(),
  };
}

export function toCatalogTitle(title: Title): CatalogTitle {
  const { id, status, year } = title;
  if (status === 'draft' || year === null) throw new Error(`Title ${id} is not publishable.`);
  return { ...serializeTitle(title), status, year };
}

export function toCatalogDilemma(dilemma: Dilemma): CatalogDilemma {
  const { id, status } = dilemma;
  if (status === 'draft') throw new Error(`Dilemma ${id} is a draft.`);
  return { ...serializeDilemma(dilemma), status };
}
