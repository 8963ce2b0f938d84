import * as v from 'valibot';
import { AXES } from '../../domain/axes';
import { TITLE_TYPES } from '../../domain/catalog';

// These check only the shape of stored values. Unsaved text may break any rule of its form.

const axisValuesSchema = v.object(v.entriesFromList(AXES, v.number()));
const baseVersionSchema = v.nullable(v.number());

export const titleDraftSchema = v.object({
  baseVersion: baseVersionSchema,
  values: v.object({
    ...v.entriesFromList(['nameEn', 'nameRu', 'year', 'synopsisEn', 'synopsisRu'], v.string()),
    type: v.picklist(TITLE_TYPES),
    isPsychologyThemed: v.boolean(),
    tags: axisValuesSchema,
    poster: v.variant('action', [
      v.object({ action: v.literal('keep') }),
      v.object({ action: v.literal('remove') }),
      v.object({
        action: v.literal('upload'),
        ...v.entriesFromList(['uri', 'fileName', 'mimeType'], v.string()),
      }),
    ]),
  }),
});

export const dilemmaDraftSchema = v.object({
  baseVersion: baseVersionSchema,
  values: v.object({
    ...v.entriesFromList(
      [
        'titleId',
        'headingEn',
        'headingRu',
        'characterNameEn',
        'characterNameRu',
        'setupEn',
        'setupRu',
        'outcomeEn',
        'outcomeRu',
        'discussionQuestionEn',
        'discussionQuestionRu',
        'seasonNumber',
        'order',
      ],
      v.string(),
    ),
    options: v.array(
      v.object({
        ...v.entriesFromList(['optionId', 'textEn', 'textRu'], v.string()),
        weights: axisValuesSchema,
      }),
    ),
    characterOptionId: v.nullable(v.string()),
    conceptId: v.nullable(v.string()),
    spoiler: v.boolean(),
  }),
});
