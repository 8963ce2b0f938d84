import {
  type ContentFieldError,
  findMissingDilemmaFields,
  findMissingTitleFields,
  INTEGER_RANGES,
} from '../catalog/content.rules.js';
import { LOCALES } from '../users/users.rules.js';
import type { Translations } from './catalog-file.schemas.js';
import { CONCEPTS_FILE } from './catalog-layout.js';
import { convertDilemmaEntry, convertTitleEntry } from './entry-to-content.js';
import type { FileError } from './file-error.js';
import type { CatalogFiles, TitleFile } from './read-catalog.js';

const MESSAGES: Record<ContentFieldError['code'], string> = {
  required: 'Required unless status is draft',
  tooFewOptions: `Expected at least ${INTEGER_RANGES.optionCount.min} options unless status is draft`,
  allWeightsZero: 'Expected a non-zero weight unless status is draft',
};

/** Applies the editor's rules for publishing, with field paths as they are in the files. */
export function checkCompleteness({ concepts, titles }: CatalogFiles): FileError[] {
  const conceptErrors = concepts.flatMap(({ name, explanation }, index) => [
    ...checkTranslations(name, CONCEPTS_FILE, `${index}.name`),
    ...checkTranslations(explanation, CONCEPTS_FILE, `${index}.explanation`),
  ]);
  return [...conceptErrors, ...titles.flatMap(checkTitle)];
}

export function checkTranslations(text: Translations, file: string, field: string): FileError[] {
  return LOCALES.filter((locale) => text[locale] === '').map((locale) => ({
    file,
    field: `${field}.${locale}`,
    message: 'Required',
  }));
}

function checkTitle(title: TitleFile): FileError[] {
  const { file } = title;
  const errors =
    title.status === 'draft'
      ? []
      : convertFieldErrors(findMissingTitleFields(convertTitleEntry(title)), file);

  for (const dilemma of title.dilemmas) {
    if (dilemma.status === 'draft') continue;
    if (title.status === 'draft') {
      const message = `Expected draft in a draft title, received ${dilemma.status}`;
      errors.push({ file, field: `${dilemma.field}.status`, message });
    }
    const missingFields = findMissingDilemmaFields(convertDilemmaEntry(dilemma));
    errors.push(...convertFieldErrors(missingFields, file, `${dilemma.field}.`));
  }
  return errors;
}

function convertFieldErrors(
  errors: ContentFieldError[],
  file: string,
  pathPrefix = '',
): FileError[] {
  return errors.map(({ field, code }) => ({
    file,
    field: pathPrefix + field.replace(/En$/, '.en').replace(/Ru$/, '.ru'),
    message: MESSAGES[code],
  }));
}
