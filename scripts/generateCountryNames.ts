import { writeFileSync } from 'node:fs';

import countries from 'i18n-iso-countries';

import { LOCALES } from '../src/domain/locale';

// Hermes has no Intl.DisplayNames, so the names come from the Unicode CLDR data in Node.js.
const OUTPUT_FILE = 'src/i18n/countries.generated.json';

function getName(code: string, locale: string, style: 'long' | 'short'): string {
  return new Intl.DisplayNames(locale, { type: 'region', style }).of(code) ?? code;
}

const records = Object.entries(countries.getAlpha2Codes()).map(([code, alpha3Code]) => {
  const en = getName(code, 'en', 'long');
  const ru = getName(code, 'ru', 'long');
  const otherNames = LOCALES.flatMap((locale) => [
    getName(code, locale, 'short'),
    ...(countries.getName(code, locale, { select: 'all' }) ?? []),
  ]);
  const aliases = [...new Set([alpha3Code, ...otherNames])].filter(
    (name) => name !== en && name !== ru,
  );
  return { code, en, ru, aliases };
});

writeFileSync(OUTPUT_FILE, JSON.stringify(records));
