export const demographics = {
  title: 'A little about you',
  description:
    'Both are optional. They let everyone see how people of different ages and countries choose.',
  age: 'Age',
  country: 'Country',
  notStated: 'Not stated',
  chooseCountry: 'Choose a country',
  searchCountries: 'Search countries',
  noCountries: 'No country has that name. Check the spelling.',
  whyTitle: 'Why we ask',
  why: 'Only for anonymous statistics. A group appears once it has 50 votes, and nobody can see your own answers. You can change or clear this in Settings.',
  skip: 'Skip',
  clear: 'Clear',
  saved: 'Age and country updated',
} as const;
