import * as yup from 'yup';

import { AXES, getWeight, mapAxes } from '../axes';
import type { DilemmaOption } from '../catalog';
import { LOCAL_CONTENT_FIELDS, type CuratorDilemma } from './content';
import {
  axisValuesSchema,
  createIntegerSchema,
  createTextSchema,
  INTEGER_RANGES,
  OPTION_COUNT_RANGE,
  parseInteger,
  requireUnlessDraft,
} from './fieldRules';

const optionSchema = yup.object({
  /** Client-generated for a new option. The server replaces it on save. */
  optionId: yup.string().defined(),
  textEn: requireUnlessDraft(createTextSchema('text')),
  textRu: requireUnlessDraft(createTextSchema('text')),
  weights: axisValuesSchema.when('$isDraft', {
    is: false,
    then: (base) =>
      base.test('nonZero', 'allWeightsZero', (weights) => AXES.some((axis) => weights[axis] !== 0)),
  }),
});

export const dilemmaFormSchema = yup.object({
  titleId: yup.string().defined(),
  headingEn: createTextSchema('heading'),
  headingRu: createTextSchema('heading'),
  characterNameEn: createTextSchema('characterName'),
  characterNameRu: createTextSchema('characterName'),
  setupEn: requireUnlessDraft(createTextSchema('setup')),
  setupRu: requireUnlessDraft(createTextSchema('setup')),
  options: yup
    .array(optionSchema)
    .defined()
    .when('$isDraft', {
      is: false,
      then: (base) => base.min(OPTION_COUNT_RANGE.min, 'tooFewOptions'),
    }),
  characterOptionId: yup.string().defined().nullable(),
  outcomeEn: createTextSchema('outcome'),
  outcomeRu: createTextSchema('outcome'),
  discussionQuestionEn: createTextSchema('discussionQuestion'),
  discussionQuestionRu: createTextSchema('discussionQuestion'),
  conceptId: yup.string().defined().nullable(),
  spoiler: yup.boolean().defined(),
  seasonNumber: createIntegerSchema('seasonNumber'),
  order: createIntegerSchema('order'),
});

type OptionValues = yup.InferType<typeof optionSchema>;
export type DilemmaFormValues = yup.InferType<typeof dilemmaFormSchema>;

export function createEmptyOption(optionId: string): OptionValues {
  return { optionId, textEn: '', textRu: '', weights: mapAxes(() => 0) };
}

export function createEmptyDilemmaValues(
  titleId: string,
  createId: () => string,
): DilemmaFormValues {
  return {
    titleId,
    headingEn: '',
    headingRu: '',
    characterNameEn: '',
    characterNameRu: '',
    setupEn: '',
    setupRu: '',
    options: Array.from({ length: OPTION_COUNT_RANGE.min }, () => createEmptyOption(createId())),
    characterOptionId: null,
    outcomeEn: '',
    outcomeRu: '',
    discussionQuestionEn: '',
    discussionQuestionRu: '',
    conceptId: null,
    spoiler: true,
    seasonNumber: '',
    order: '',
  };
}

function toOptionValues(option: DilemmaOption): OptionValues {
  const { id, textEn, textRu } = option;
  return { optionId: id, textEn, textRu, weights: mapAxes((axis) => getWeight(option, axis)) };
}

export function toDilemmaValues(dilemma: CuratorDilemma): DilemmaFormValues {
  const { id, status, version, voteCount, missingFields, updatedAt, ...fields } = dilemma;
  return {
    ...fields,
    options: fields.options.map(toOptionValues),
    seasonNumber: String(fields.seasonNumber ?? ''),
    order: String(fields.order),
  };
}

/** The body of a save. Without `order`, the server puts a new dilemma last in its title. */
export function toDilemmaFields({ options, seasonNumber, order, ...fields }: DilemmaFormValues) {
  return {
    ...fields,
    seasonNumber: parseInteger(seasonNumber),
    order: parseInteger(order) ?? undefined,
    options: options.map(({ optionId, textEn, textRu, weights }) => ({
      id: optionId,
      textEn,
      textRu,
      wPragIdeal: weights.pragIdeal,
      wIndColl: weights.indColl,
      wTruthMercy: weights.truthMercy,
    })),
  };
}

export function toLocalDilemma(id: string, values: DilemmaFormValues): CuratorDilemma {
  const { options, order = INTEGER_RANGES.order.max, ...fields } = toDilemmaFields(values);
  const orderedOptions = options.map((option, index) => ({ ...option, order: index }));
  return { ...LOCAL_CONTENT_FIELDS, ...fields, id, order, options: orderedOptions };
}

/** Returns exactly the set of `storedOptions`, with the edits of those that `options` holds. */
export function restoreOptionSet(
  options: readonly OptionValues[],
  storedOptions: readonly DilemmaOption[],
): OptionValues[] {
  return storedOptions.map(
    (stored) => options.find(({ optionId }) => optionId === stored.id) ?? toOptionValues(stored),
  );
}
