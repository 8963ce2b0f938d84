export { COUNTRIES, getCountryName } from './countries';
export { getI18n } from './createI18n';
export { describeErrorCode, describeFailure } from './describeFailure';
export { formatAgeBand, formatDate, formatScore, getOptionLetter } from './format';
export { useLocale, useLocalizeField } from './hooks';
export { resolveHeading } from './resolveHeading';
