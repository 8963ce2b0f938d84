import type { TFunction } from 'i18next';

import type { FieldError } from '../../../domain/failure';
import type { Locale } from '../../../domain/locale';
import { getOptionLetter } from '../../../i18n';
import { curator } from '../../../i18n/en/curator';

const MAX_LISTED_FIELD_COUNT = 3;

function isDescribedField(name: string): name is keyof typeof curator.missing {
  return name in curator.missing;
}

/** Lists paths such as `setupRu`, `title.year` and `options.1.weights` in the curator's words. */
export function describeMissingFields(
  t: TFunction,
  locale: Locale,
  fieldErrors: readonly FieldError[],
): string {
  const names = fieldErrors.map(({ field }) => {
    const segments = field.split('.');
    const name = segments.at(-1) ?? '';
    const letter = getOptionLetter(Number(segments[1]), locale);
    return isDescribedField(name) ? t(`curator.missing.${name}`, { letter }) : field;
  });
  const fields = names.slice(0, MAX_LISTED_FIELD_COUNT).join(', ');
  const remainingCount = names.length - MAX_LISTED_FIELD_COUNT;
  return remainingCount > 0 ? t('curator.andMore', { fields, count: remainingCount }) : fields;
}
