import * as yup from 'yup';

import { AXES, mapAxes, type AxisValues } from '../axes';
import { TITLE_TYPES } from '../catalog';
import { LOCAL_CONTENT_FIELDS, type CuratorTitle, type TitleTag } from './content';
import {
  axisValuesSchema,
  createIntegerSchema,
  createTextSchema,
  parseInteger,
  requireUnlessDraft,
} from './fieldRules';

/** What the next save does to the stored poster. */
export type PosterChange =
  | { action: 'keep' }
  | { action: 'remove' }
  | { action: 'upload'; uri: string; fileName: string; mimeType: string };

export const NO_POSTER_CHANGE: PosterChange = { action: 'keep' };

export const titleFormSchema = yup.object({
  type: yup.string().defined().oneOf(TITLE_TYPES),
  nameEn: requireUnlessDraft(createTextSchema('name')),
  nameRu: requireUnlessDraft(createTextSchema('name')),
  year: requireUnlessDraft(createIntegerSchema('year')),
  synopsisEn: requireUnlessDraft(createTextSchema('synopsis')),
  synopsisRu: requireUnlessDraft(createTextSchema('synopsis')),
  isPsychologyThemed: yup.boolean().defined(),
  /** Direction times strength for each axis. Zero means no tag. */
  tags: axisValuesSchema,
  poster: yup.mixed<PosterChange>().defined(),
});

export type TitleFormValues = yup.InferType<typeof titleFormSchema>;

export const EMPTY_TITLE_VALUES: TitleFormValues = {
  type: 'film',
  nameEn: '',
  nameRu: '',
  year: '',
  synopsisEn: '',
  synopsisRu: '',
  isPsychologyThemed: false,
  tags: mapAxes(() => 0),
  poster: NO_POSTER_CHANGE,
};

export function toTitleValues(title: CuratorTitle): TitleFormValues {
  return {
    type: title.type,
    nameEn: title.nameEn,
    nameRu: title.nameRu,
    year: String(title.year ?? ''),
    synopsisEn: title.synopsisEn,
    synopsisRu: title.synopsisRu,
    isPsychologyThemed: title.isPsychologyThemed,
    tags: mapAxes((axis) => {
      const tag = title.tags.find((item) => item.axis === axis);
      return tag ? tag.direction * tag.strength : 0;
    }),
    poster: NO_POSTER_CHANGE,
  };
}

function toTags(values: AxisValues): TitleTag[] {
  return AXES.filter((axis) => values[axis] !== 0).map((axis) => ({
    axis,
    direction: values[axis] < 0 ? -1 : 1,
    strength: Math.abs(values[axis]),
  }));
}

/** The body of a save. The poster is sent in a request of its own. */
export function toTitleFields({ year, tags, poster, ...fields }: TitleFormValues) {
  return { ...fields, year: parseInteger(year), tags: toTags(tags) };
}

export function toLocalTitle(id: string, values: TitleFormValues): CuratorTitle {
  const posterFields = { posterUrl: null, posterGridUrl: null, posterThumbhash: null };
  return { ...LOCAL_CONTENT_FIELDS, ...posterFields, ...toTitleFields(values), id };
}
