import { localizeField } from './localizedText';

describe('localizeField', () => {
  it.each([
    ['en', 'Brother'],
    ['ru', 'Брат'],
  ] as const)('returns the %s text when it exists', (locale, text) => {
    const record = { nameEn: 'Brother', nameRu: 'Брат' };
    expect(localizeField(record, 'name', locale)).toEqual({ text, fallbackLocale: null });
  });

  it.each([
    ['en', { nameEn: '', nameRu: 'Брат' }, { text: 'Брат', fallbackLocale: 'ru' }],
    ['ru', { nameEn: 'Brother', nameRu: '' }, { text: 'Brother', fallbackLocale: 'en' }],
  ] as const)('falls back when the %s text is empty', (locale, record, expected) => {
    expect(localizeField(record, 'name', locale)).toEqual(expected);
  });

  it('treats whitespace as an empty text', () => {
    const record = { nameEn: 'Brother', nameRu: ' \n' };
    expect(localizeField(record, 'name', 'ru')).toEqual({ text: 'Brother', fallbackLocale: 'en' });
  });

  it('reports no fallback when both texts are empty', () => {
    const record = { nameEn: '', nameRu: '' };
    expect(localizeField(record, 'name', 'en')).toEqual({ text: '', fallbackLocale: null });
  });
});
