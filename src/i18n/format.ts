import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';

import type { Locale } from '../domain/locale';
import { roundScore } from '../domain/profile';

const DATE_LOCALES = { en: enUS, ru };
const OPTION_LETTERS = { en: 'ABCD', ru: 'АБВГ' };

/** Formats a score or a weight with an explicit sign: "+50", "0" or "−25". */
export function formatScore(score: number): string {
  const rounded = roundScore(score);
  if (rounded === 0) {
    return '0';
  }
  return rounded > 0 ? `+${rounded}` : `−${-rounded}`;
}

export function formatDate(timestamp: string, locale: Locale): string {
  const pattern = isThisYear(timestamp) ? 'd MMM' : 'd MMM yyyy';
  return format(timestamp, pattern, { locale: DATE_LOCALES[locale] });
}

export function getOptionLetter(optionIndex: number, locale: Locale): string {
  return OPTION_LETTERS[locale].charAt(optionIndex);
}

export function formatAgeBand(ageBand: string): string {
  return ageBand.replace('-', '–');
}
