import { en } from './en';
import { ru } from './ru';

function flattenMessages(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = ''): string[] {
  return text.match(/(?<=\{\{\s*)\w+/g) ?? [];
}

const englishMessages = new Map(flattenMessages(en));
const russianMessages = flattenMessages(ru);

describe('Russian messages', () => {
  it('use only the placeholders of their English messages', () => {
    const invalidMessages = russianMessages.filter(([key, text]) => {
      const englishText = englishMessages.get(key.replace(/_(one|few|many)$/, '_other'));
      return listPlaceholders(text).some((name) => !listPlaceholders(englishText).includes(name));
    });
    expect(invalidMessages).toEqual([]);
  });

  it('include the count in the "one" form, which also covers 21', () => {
    const invalidMessages = russianMessages.filter(
      ([key, text]) => key.endsWith('_one') && !listPlaceholders(text).includes('count'),
    );
    expect(invalidMessages).toEqual([]);
  });
});

describe('without Intl.PluralRules and Intl.DisplayNames, as on Hermes', () => {
  const { PluralRules, DisplayNames } = Intl;
  let i18nModule: typeof import('.');

  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    Reflect.deleteProperty(Intl, 'DisplayNames');
    i18nModule = jest.requireActual('.');
  });

  afterAll(() => {
    Object.assign(Intl, { PluralRules, DisplayNames });
  });

  it.each([
    [1, '1 голос'],
    [2, '2 голоса'],
    [5, '5 голосов'],
    [11, '11 голосов'],
    [21, '21 голос'],
  ])('selects the Russian plural form for %d', (count, expected) => {
    expect(i18nModule.getI18n('ru').t('stats.voteCount', { count })).toBe(expected);
  });

  it.each([
    ['en', 'Germany'],
    ['ru', 'Германия'],
  ] as const)('names a country in %s', (locale, expected) => {
    expect(i18nModule.getCountryName('DE', locale)).toBe(expected);
  });

  it('returns the code of an unknown country', () => {
    expect(i18nModule.getCountryName('ZZ', 'en')).toBe('ZZ');
  });
});
