import type { Locale } from '../domain/locale';
import countries from './countries.generated.json';

export const COUNTRIES = countries;

export function getCountryName(code: string, locale: Locale): string {
  return COUNTRIES.find((country) => country.code === code)?.[locale] ?? code;
}
