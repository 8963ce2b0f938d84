import { describe, expect, it } from 'vitest';
import { checkCatalog } from '../../src/catalog-files/check/check-catalog.js';
import { readCatalog } from '../../src/catalog-files/read-catalog.js';
import { AXES } from '../../src/catalog/content.rules.js';
import {
  buildDilemma,
  buildOption,
  buildTitle,
  CONCEPT_ENTRY,
  createDirectory,
  SVG_POSTER,
} from '../support/catalog-directory.js';

function buildText(wordCount: number) {
  return { en: 'word '.repeat(wordCount), ru: 'слово — '.repeat(wordCount) };
}

function buildCompleteDilemma(axis: string, characterIndex: number) {
  return buildDilemma({
    slug: axis,
    concept: CONCEPT_ENTRY.slug,
    setup: buildText(35),
    heading: buildText(4),
    characterName: buildText(1),
    outcome: buildText(1),
    discussionQuestion: buildText(1),
    options: [-2, -1, 1, 2].map((weight, index) =>
      buildOption(
        `option-${index}`,
        { [axis]: characterIndex % 2 === 0 ? weight : -weight },
        { isCharacterChoice: index === characterIndex },
      ),
    ),
  });
}

/** Checks 24 titles that meet every rule, after `modify` has changed them. */
async function checkModifiedCatalog(modify) {
  const concepts = [{ ...CONCEPT_ENTRY, explanation: buildText(40) }];
  const files = { 'concepts.yaml': concepts };
  for (let index = 0; index < 24; index++) {
    files[`posters/${index}.svg`] = SVG_POSTER;
    files[`titles/${index}.yaml`] = buildTitle({
      tags: AXES.map((axis) => ({ axis, direction: index % 2 === 0 ? 1 : -1, strength: 1 })),
      dilemmas: AXES.map((axis) => buildCompleteDilemma(axis, index % 4)),
    });
  }
  const title = files['titles/0.yaml'];
  modify({ files, concepts, title, dilemma: title.dilemmas[0] });
  return checkCatalog(await readCatalog(await createDirectory(files)));
}

it('accepts a balanced catalog with an incomplete draft', async () => {
  const result = await checkModifiedCatalog(({ title }) =>
    title.dilemmas.push({ slug: 'idea', status: 'draft' }),
  );
  expect(result.isValid).toBe(true);
});

it('prints counts and balance figures when a file is invalid', async () => {
  const { report } = await checkModifiedCatalog(({ title }) => (title.year = 'soon'));
  expect(report).toMatch(/dilemmas +69\n[^]*Idealism, Collective, Mercy +33.333\n/);
});

describe('fails and reports', () => {
  it.each([
    [
      'setup.en: Expected 35 to 80 words, found 34',
      ({ dilemma }) => (dilemma.setup = buildText(34)),
    ],
    [
      'setup.en: Expected 35 to 80 words, found 81',
      ({ dilemma }) => (dilemma.setup = buildText(81)),
    ],
    ['setup.ru: Required', ({ dilemma }) => delete dilemma.setup.ru],
    ['heading.ru: Expected 1 to 4 words', ({ dilemma }) => (dilemma.heading = buildText(5))],
    [
      'options.1.text.en: Expected 1 to 22',
      ({ dilemma }) => (dilemma.options[1].text = buildText(23)),
    ],
    ['characterName.en: Required', ({ dilemma }) => delete dilemma.characterName],
    ['outcome.ru: Required', ({ dilemma }) => delete dilemma.outcome.ru],
    ['discussionQuestion.en: Required', ({ dilemma }) => delete dilemma.discussionQuestion],
    ['concept: Expected a slug', ({ dilemma }) => (dilemma.concept = 'unknown')],
    ['isCharacterChoice, found 0', ({ dilemma }) => delete dilemma.options[0].isCharacterChoice],
    ['indColl weights of both signs', ({ dilemma }) => (dilemma.options[0].weights.indColl = 1)],
    ['seasonNumber: Not allowed in a film', ({ dilemma }) => (dilemma.seasonNumber = 1)],
    ['seasonNumber: Required in a series', ({ title }) => (title.type = 'series')],
    ['Expected 2 to 4 dilemmas, found 1', ({ title }) => title.dilemmas.splice(1)],
    ['tags: Expected at least 1 tag', ({ title }) => delete title.tags],
    ['11  FAIL', ({ title }) => title.tags.pop()],
    ['No poster named 0', ({ files }) => delete files['posters/0.svg']],
    [
      'explanation.en: Expected 40 to 70',
      ({ concepts }) => (concepts[0].explanation = buildText(71)),
    ],
    ['concept "rare", found 0', ({ concepts }) => concepts.push({ ...concepts[0], slug: 'rare' })],
  ])('%s', async (expectedText, modify) => {
    expect(await checkModifiedCatalog(modify)).toEqual({
      isValid: false,
      report: expect.stringContaining(expectedText),
    });
  });
});
