import { createSearchIndex, searchItems, sortByName } from './search';

const NAMES = [
  ['Amélie', 'Амели'],
  ['House, M.D.', 'Доктор Хаус'],
  ['Schindler’s List', 'Список Шиндлера'],
  ['The Dark Knight', 'Тёмный рыцарь'],
  ['The Lion King', 'Король Лев'],
  ['The King’s Speech', 'Король говорит!'],
];
const index = createSearchIndex(NAMES, (names) => names);

function searchNames(query: string) {
  return searchItems(index, query).map(([englishName]) => englishName);
}

describe('searchItems', () => {
  it.each([
    ['letter case', 'DARK knight', 'The Dark Knight'],
    ['surrounding and repeated spaces', '  dark   knight\n', 'The Dark Knight'],
    ['word order', 'knight dark', 'The Dark Knight'],
    ['accents', 'amelie', 'Amélie'],
    ['punctuation', 'house md', 'House, M.D.'],
    ['the kind of apostrophe', "schindler's", 'Schindler’s List'],
    ['an article that the name lacks', 'the schindlers list', 'Schindler’s List'],
    ['the difference between ё and е', 'темный', 'The Dark Knight'],
    ['Unicode normalization', 'Тёмный'.normalize('NFD'), 'The Dark Knight'],
  ])('ignores %s', (_description, query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it('distinguishes й from и', () => {
    expect(searchNames('темныи')).toEqual([]);
  });

  it('requires every word of the query', () => {
    expect(searchNames('dark lion')).toEqual([]);
  });

  it('ranks a name that starts with the query first, after its article', () => {
    expect(searchNames('king')).toEqual(['The King’s Speech', 'The Lion King']);
  });

  it.each(['', '   ', '.*('])('returns every item in index order for the query "%s"', (query) => {
    expect(searchItems(index, query)).toEqual(NAMES);
  });
});

describe('sortByName', () => {
  it('ignores a leading article', () => {
    const names = ['Titanic', 'The Matrix', 'A Separation', 'Amélie'];
    expect(sortByName(names, String)).toEqual(['Amélie', 'The Matrix', 'A Separation', 'Titanic']);
  });

  it('sorts ё with е', () => {
    expect(sortByName(['Жмурки', 'Ёлки', 'Брат'], String)).toEqual(['Брат', 'Ёлки', 'Жмурки']);
  });
});
