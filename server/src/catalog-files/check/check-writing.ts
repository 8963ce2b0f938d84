import { LOCALES } from '../../users/users.rules.js';
import type { DilemmaEntry } from '../catalog-file.schemas.js';
import { CONCEPTS_FILE, POSTERS_DIRECTORY } from '../catalog-layout.js';
import { checkTranslations } from '../check-completeness.js';
import type { FileError } from '../file-error.js';
import type { CatalogFiles, TitleFile } from '../read-catalog.js';

interface CountLimit {
  min: number;
  max: number;
  unit: string;
}

const SETUP_LIMIT = { min: 35, max: 80, unit: 'words' };
const OPTION_LIMIT = { min: 1, max: 22, unit: 'words' };
const HEADING_LIMIT = { min: 1, max: 4, unit: 'words' };
const EXPLANATION_LIMIT = { min: 40, max: 70, unit: 'words' };
const DILEMMA_LIMIT = { min: 2, max: 4, unit: 'dilemmas' };
const MIN_DILEMMAS_PER_CONCEPT = 3;

/** The starter catalog's own rules, which neither the editor nor the importer requires. */
export function checkWriting(catalog: CatalogFiles): FileError[] {
  const conceptSlugs = new Set(catalog.concepts.map((concept) => concept.slug));
  return [
    ...checkConcepts(catalog),
    ...catalog.titles.flatMap((title) => checkTitle(title, conceptSlugs)),
  ];
}

function checkConcepts({ concepts, titles }: CatalogFiles): FileError[] {
  const file = CONCEPTS_FILE;
  const dilemmas = titles.flatMap((title) => title.dilemmas);
  return concepts.flatMap(({ slug, explanation }, index) => {
    const wordCount = countWords(explanation.en);
    const errors = checkCount(wordCount, EXPLANATION_LIMIT, file, `${index}.explanation.en`);
    const usageCount = dilemmas.filter((dilemma) => dilemma.concept === slug).length;
    if (usageCount < MIN_DILEMMAS_PER_CONCEPT) {
      const message = `Expected at least ${MIN_DILEMMAS_PER_CONCEPT} dilemmas with concept "${slug}", found ${usageCount}`;
      errors.push({ file, field: `${index}.slug`, message });
    }
    return errors;
  });
}

function checkTitle(title: TitleFile, conceptSlugs: Set<string>): FileError[] {
  const { file } = title;
  const errors = checkCount(title.dilemmas.length, DILEMMA_LIMIT, file, 'dilemmas');
  if (title.posterFile === null) {
    errors.push({ file, message: `No poster named ${title.slug} in ${POSTERS_DIRECTORY}/` });
  }
  if (title.tags.length === 0) {
    errors.push({ file, field: 'tags', message: 'Expected at least 1 tag' });
  }
  for (const dilemma of title.dilemmas) {
    const { field } = dilemma;
    if ((title.type === 'series') !== (dilemma.seasonNumber !== null)) {
      const message = title.type === 'series' ? 'Required in a series' : 'Not allowed in a film';
      errors.push({ file, field: `${field}.seasonNumber`, message });
    }
    if (dilemma.concept === null || !conceptSlugs.has(dilemma.concept)) {
      const message = `Expected a slug from ${CONCEPTS_FILE}, received ${JSON.stringify(dilemma.concept)}`;
      errors.push({ file, field: `${field}.concept`, message });
    }
    if (!dilemma.options.some((option) => option.isCharacterChoice)) {
      const message = 'Expected 1 option with isCharacterChoice, found 0';
      errors.push({ file, field: `${field}.options`, message });
    }
    errors.push(...checkDilemmaText(dilemma, file, field));
  }
  return errors;
}

function checkDilemmaText(dilemma: DilemmaEntry, file: string, field: string): FileError[] {
  const checkWordCount = (text: string, limit: CountLimit, textField: string) =>
    checkCount(countWords(text), limit, file, `${field}.${textField}`);
  return [
    ...checkWordCount(dilemma.setup.en, SETUP_LIMIT, 'setup.en'),
    ...LOCALES.flatMap((locale) => [
      ...checkWordCount(dilemma.heading[locale], HEADING_LIMIT, `heading.${locale}`),
      ...dilemma.options.flatMap(({ text }, index) =>
        checkWordCount(text[locale], OPTION_LIMIT, `options.${index}.text.${locale}`),
      ),
    ]),
    ...checkTranslations(dilemma.characterName, file, `${field}.characterName`),
    ...checkTranslations(dilemma.outcome, file, `${field}.outcome`),
    ...checkTranslations(dilemma.discussionQuestion, file, `${field}.discussionQuestion`),
  ];
}

function checkCount(count: number, limit: CountLimit, file: string, field: string): FileError[] {
  if (count >= limit.min && count <= limit.max) return [];
  const message = `Expected ${limit.min} to ${limit.max} ${limit.unit}, found ${count}`;
  return [{ file, field, message }];
}

/** A dash between spaces is not a word. */
function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
}
