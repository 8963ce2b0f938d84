import { createSelector } from '@reduxjs/toolkit';

import { findOption, type Dilemma, type DilemmaOption, type Title } from '../../domain/catalog';
import type { RootState } from '../rootReducer';
import { selectPublishedDilemmasByTitleId, selectPublishedTitles } from './catalogSelectors';

interface ConceptDilemma {
  dilemma: Dilemma;
  title: Title;
}

const selectDilemmasByConceptId = createSelector(
  [selectPublishedTitles, selectPublishedDilemmasByTitleId],
  (titles, dilemmasByTitleId) => {
    const dilemmasByConceptId: Record<string, ConceptDilemma[]> = {};
    for (const title of titles) {
      for (const dilemma of dilemmasByTitleId[title.id] ?? []) {
        if (dilemma.conceptId !== null) {
          (dilemmasByConceptId[dilemma.conceptId] ??= []).push({ dilemma, title });
        }
      }
    }
    return dilemmasByConceptId;
  },
);

/** The concept's published dilemmas, split by whether the user has answered them. */
export const selectConceptDilemmas = createSelector(
  [
    (state: RootState, conceptId: string) => selectDilemmasByConceptId(state)[conceptId],
    (state: RootState) => state.votes,
  ],
  (entries, votes) => {
    const answered: (ConceptDilemma & { option: DilemmaOption })[] = [];
    const unanswered: ConceptDilemma[] = [];
    for (const entry of entries ?? []) {
      const option = findOption(entry.dilemma, votes[entry.dilemma.id]?.optionId);
      if (option) {
        answered.push({ ...entry, option });
      } else {
        unanswered.push(entry);
      }
    }
    return { answered, unanswered };
  },
);
