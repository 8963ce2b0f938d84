import * as v from 'valibot';
import { CATALOG_STATUSES, TITLE_TYPES } from '../../domain/catalog';

export const titleSchema = v.object({
  id: v.string(),
  type: v.picklist(TITLE_TYPES),
  nameEn: v.string(),
  nameRu: v.string(),
  year: v.number(),
  synopsisEn: v.string(),
  synopsisRu: v.string(),
  posterUrl: v.nullable(v.string()),
  posterGridUrl: v.nullable(v.string()),
  posterThumbhash: v.nullable(v.string()),
  isPsychologyThemed: v.boolean(),
  status: v.picklist(CATALOG_STATUSES),
  updatedAt: v.string(),
});

const optionSchema = v.object({
  id: v.string(),
  order: v.number(),
  textEn: v.string(),
  textRu: v.string(),
  wPragIdeal: v.number(),
  wIndColl: v.number(),
  wTruthMercy: v.number(),
});

export const dilemmaSchema = v.object({
  id: v.string(),
  titleId: v.string(),
  status: v.picklist(CATALOG_STATUSES),
  version: v.number(),
  order: v.number(),
  spoiler: v.boolean(),
  seasonNumber: v.nullable(v.number()),
  setupEn: v.string(),
  setupRu: v.string(),
  headingEn: v.string(),
  headingRu: v.string(),
  characterNameEn: v.string(),
  characterNameRu: v.string(),
  outcomeEn: v.string(),
  outcomeRu: v.string(),
  discussionQuestionEn: v.string(),
  discussionQuestionRu: v.string(),
  characterOptionId: v.nullable(v.string()),
  conceptId: v.nullable(v.string()),
  options: v.array(optionSchema),
  updatedAt: v.string(),
});

export const conceptSchema = v.object({
  id: v.string(),
  nameEn: v.string(),
  nameRu: v.string(),
  explanationEn: v.string(),
  explanationRu: v.string(),
});

export const checkpointSchema = v.object({
  cursor: v.nullable(v.string()),
  /** During a full sync: the ids of the stored titles and concepts that no page has held yet. */
  staleIds: v.array(v.string()),
});
