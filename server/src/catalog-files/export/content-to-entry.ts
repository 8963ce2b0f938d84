import type { Concept } from '../../catalog/repositories/concepts.repository.js';
import type { Dilemma } from '../../catalog/repositories/dilemmas.repository.js';
import type { Title } from '../../catalog/repositories/titles.repository.js';

// A key whose value is undefined is omitted from the YAML file.

export function createConceptEntry(concept: Concept) {
  return {
    slug: concept.slug,
    name: createTranslations(concept.nameEn, concept.nameRu),
    explanation: createTranslations(concept.explanationEn, concept.explanationRu),
  };
}

export function createTitleEntry(title: Title, dilemmas: Dilemma[], concepts: Concept[]) {
  return {
    status: title.status,
    type: title.type,
    year: title.year ?? undefined,
    name: createTranslations(title.nameEn, title.nameRu),
    synopsis: createTranslations(title.synopsisEn, title.synopsisRu),
    isPsychologyThemed: title.isPsychologyThemed,
    tags: title.tags,
    dilemmas: dilemmas.map((dilemma, index) => createDilemmaEntry(dilemma, index, concepts)),
  };
}

function createDilemmaEntry(dilemma: Dilemma, index: number, concepts: Concept[]) {
  return {
    slug: dilemma.slug,
    status: dilemma.status,
    order: dilemma.order === index ? undefined : dilemma.order,
    heading: createTranslations(dilemma.headingEn, dilemma.headingRu),
    characterName: createTranslations(dilemma.characterNameEn, dilemma.characterNameRu),
    spoiler: dilemma.spoiler,
    seasonNumber: dilemma.seasonNumber ?? undefined,
    concept: concepts.find((concept) => concept.id === dilemma.conceptId)?.slug,
    setup: createTranslations(dilemma.setupEn, dilemma.setupRu),
    options: dilemma.options.map((option) => ({
      slug: option.slug,
      text: createTranslations(option.textEn, option.textRu),
      weights: {
        pragIdeal: option.wPragIdeal,
        indColl: option.wIndColl,
        truthMercy: option.wTruthMercy,
      },
      isCharacterChoice: option.id === dilemma.characterOptionId ? true : undefined,
    })),
    outcome: createTranslations(dilemma.outcomeEn, dilemma.outcomeRu),
    discussionQuestion: createTranslations(
      dilemma.discussionQuestionEn,
      dilemma.discussionQuestionRu,
    ),
  };
}

function createTranslations(en: string, ru: string) {
  return en === '' && ru === '' ? undefined : { en, ru };
}
