import type { TFunction } from 'i18next';

import type { LocalizedText } from '../domain/localizedText';

/** Returns `heading` or, when it is blank, "Dilemma" with the number of a non-negative `index`. */
export function resolveHeading(t: TFunction, heading: LocalizedText, index = -1): LocalizedText {
  if (heading.text !== '') {
    return heading;
  }
  const text =
    index < 0
      ? t('dilemma.unnumberedHeading')
      : t('dilemma.numberedHeading', { number: index + 1 });
  return { text, fallbackLocale: null };
}
