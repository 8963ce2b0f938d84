import type { Concept, Dilemma, DilemmaOption, Title } from '../../src/domain/catalog';
import { SYNCED_STATUS } from '../../src/domain/sync';
import type { Vote } from '../../src/domain/votes';

const BASE_TIME_MS = Date.parse('2026-01-01T00:00:00.000Z');

/** Returns the timestamp `offsetSeconds` after a fixed time. */
export function buildTimestamp(offsetSeconds = 0): string {
  return new Date(BASE_TIME_MS + offsetSeconds * 1000).toISOString();
}

export function buildTitle(overrides: Partial<Title> = {}): Title {
  const id = overrides.id ?? 'title-1';
  return {
    id,
    type: 'film',
    nameEn: `Name of ${id}`,
    nameRu: `Название ${id}`,
    year: 2008,
    synopsisEn: `Synopsis of ${id}`,
    synopsisRu: `Описание ${id}`,
    posterUrl: null,
    posterGridUrl: null,
    posterThumbhash: null,
    isPsychologyThemed: false,
    status: 'published',
    updatedAt: buildTimestamp(),
    ...overrides,
  };
}

export function buildOption(overrides: Partial<DilemmaOption> = {}): DilemmaOption {
  const id = overrides.id ?? 'option-1';
  return {
    id,
    order: 0,
    textEn: `Text of ${id}`,
    textRu: `Текст ${id}`,
    wPragIdeal: 0,
    wIndColl: 0,
    wTruthMercy: 0,
    ...overrides,
  };
}

/** The default options are `<id>-a` (+2, 0, −1), `<id>-b` (−2, +1, 0) and `<id>-c` (0, −1, +2). */
export function buildDilemma(overrides: Partial<Dilemma> = {}): Dilemma {
  const id = overrides.id ?? 'dilemma-1';
  return {
    id,
    titleId: 'title-1',
    status: 'published',
    version: 1,
    order: 0,
    spoiler: false,
    seasonNumber: null,
    setupEn: `Setup of ${id}`,
    setupRu: `Завязка ${id}`,
    headingEn: '',
    headingRu: '',
    characterNameEn: '',
    characterNameRu: '',
    outcomeEn: '',
    outcomeRu: '',
    discussionQuestionEn: '',
    discussionQuestionRu: '',
    characterOptionId: null,
    conceptId: null,
    options: [
      buildOption({ id: `${id}-a`, order: 0, wPragIdeal: 2, wTruthMercy: -1 }),
      buildOption({ id: `${id}-b`, order: 1, wPragIdeal: -2, wIndColl: 1 }),
      buildOption({ id: `${id}-c`, order: 2, wIndColl: -1, wTruthMercy: 2 }),
    ],
    updatedAt: buildTimestamp(),
    ...overrides,
  };
}

export function buildConcept(overrides: Partial<Concept> = {}): Concept {
  const id = overrides.id ?? 'concept-1';
  return {
    id,
    nameEn: `Name of ${id}`,
    nameRu: `Название ${id}`,
    explanationEn: `Explanation of ${id}`,
    explanationRu: `Объяснение ${id}`,
    ...overrides,
  };
}

export function buildVote(overrides: Partial<Vote> = {}): Vote {
  const dilemmaId = overrides.dilemmaId ?? 'dilemma-1';
  return {
    dilemmaId,
    optionId: `${dilemmaId}-a`,
    answeredAt: buildTimestamp(),
    previousAnswers: [],
    serverVote: null,
    ...SYNCED_STATUS,
    ...overrides,
  };
}

/** Ids count from 1 across the catalog: with two per title, `title-2` has `dilemma-3` and `-4`. */
export function buildCatalog(titleCount: number, dilemmasPerTitle: number) {
  const titles = Array.from({ length: titleCount }, (_, index) =>
    buildTitle({ id: `title-${index + 1}` }),
  );
  const dilemmas = titles.flatMap((title, titleIndex) =>
    Array.from({ length: dilemmasPerTitle }, (_, order) =>
      buildDilemma({
        id: `dilemma-${titleIndex * dilemmasPerTitle + order + 1}`,
        titleId: title.id,
        order,
      }),
    ),
  );
  return { titles, dilemmas };
}
