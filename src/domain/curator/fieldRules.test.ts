import openApiDocument from '../../../server/openapi.json';
import {
  INTEGER_RANGES,
  MAX_TEXT_LENGTHS,
  OPTION_COUNT_RANGE,
  TAG_STRENGTHS,
  WEIGHTS,
  createIntegerSchema,
  createTextSchema,
} from './fieldRules';

const { CreateTitleRequest, CreateDilemmaRequest, OptionInput, TitleTag } =
  openApiDocument.components.schemas;
const properties = {
  ...CreateTitleRequest.properties,
  ...CreateDilemmaRequest.properties,
  ...OptionInput.properties,
  ...TitleTag.properties,
};

function getServerRange(field) {
  const { minimum, maximum } = properties[field].anyOf?.[0] ?? properties[field];
  return { min: minimum, max: maximum };
}

describe('the limits equal those of the OpenAPI document', () => {
  it.each(['En', 'Ru'])('for every text field that ends in %s', (suffix) => {
    const serverLengths = Object.entries(properties)
      .filter(([field]) => field.endsWith(suffix))
      .map(([field, { maxLength }]) => [field.slice(0, -suffix.length), maxLength]);
    expect(MAX_TEXT_LENGTHS).toEqual(Object.fromEntries(serverLengths));
  });

  it.each(Object.entries(INTEGER_RANGES))('for the range of %s', (field, range) => {
    expect(range).toEqual(getServerRange(field));
  });

  it.each([
    ['wPragIdeal', WEIGHTS],
    ['wIndColl', WEIGHTS],
    ['wTruthMercy', WEIGHTS],
    ['strength', TAG_STRENGTHS],
  ])('for the choices of %s', (field, values) => {
    expect({ min: values.at(0), max: values.at(-1) }).toEqual(getServerRange(field));
  });

  it('for the number of options', () => {
    expect(OPTION_COUNT_RANGE.max).toBe(properties.options.maxItems);
  });
});

describe('createTextSchema', () => {
  const longestHeading = 'a'.repeat(MAX_TEXT_LENGTHS.heading);

  it('does not count surrounding spaces', () => {
    expect(createTextSchema('heading').validateSync(` ${longestHeading}\n`)).toBe(longestHeading);
  });

  it('rejects a text over the limit', () => {
    expect(() => createTextSchema('heading').validateSync(`${longestHeading}a`)).toThrow('tooLong');
  });
});

describe('createIntegerSchema', () => {
  it.each(['', '1888', ' 2100 '])('accepts the year "%s"', (text) => {
    expect(createIntegerSchema('year').isValidSync(text)).toBe(true);
  });

  it.each(['1887', '2101', '1999.5', '2e3', '-1999', 'year'])('rejects the year "%s"', (text) => {
    expect(() => createIntegerSchema('year').validateSync(text)).toThrow('outOfRange');
  });
});
