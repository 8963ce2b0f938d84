import { sortTags } from '../catalog/content.rules.js';
import type {
  ConceptEntry,
  DilemmaEntry,
  OptionEntry,
  TitleEntry,
} from './catalog-file.schemas.js';

export function convertConceptEntry({ slug, name, explanation }: ConceptEntry) {
  return {
    slug,
    nameEn: name.en,
    nameRu: name.ru,
    explanationEn: explanation.en,
    explanationRu: explanation.ru,
  };
}

export function convertTitleEntry(entry: TitleEntry) {
  return {
    type: entry.type,
    year: entry.year,
    nameEn: entry.name.en,
    nameRu: entry.name.ru,
    synopsisEn: entry.synopsis.en,
    synopsisRu: entry.synopsis.ru,
    isPsychologyThemed: entry.isPsychologyThemed,
    tags: sortTags(entry.tags),
  };
}

export function convertDilemmaEntry(entry: DilemmaEntry) {
  return {
    order: entry.order,
    spoiler: entry.spoiler,
    seasonNumber: entry.seasonNumber,
    setupEn: entry.setup.en,
    setupRu: entry.setup.ru,
    headingEn: entry.heading.en,
    headingRu: entry.heading.ru,
    characterNameEn: entry.characterName.en,
    characterNameRu: entry.characterName.ru,
    outcomeEn: entry.outcome.en,
    outcomeRu: entry.outcome.ru,
    discussionQuestionEn: entry.discussionQuestion.en,
    discussionQuestionRu: entry.discussionQuestion.ru,
    options: entry.options.map(convertOptionEntry),
  };
}

export function convertOptionEntry({ slug, text, weights }: OptionEntry) {
  return {
    slug,
    textEn: text.en,
    textRu: text.ru,
    wPragIdeal: weights.pragIdeal,
    wIndColl: weights.indColl,
    wTruthMercy: weights.truthMercy,
  };
}
