import { createSelector } from '@reduxjs/toolkit';
import { compareDilemmas, type Dilemma } from '../../domain/catalog';
import type { RootState } from '../rootReducer';

const NO_DILEMMAS: Dilemma[] = [];

export const selectCatalogSync = (state: RootState) => state.catalog.sync;

// The lookups by id include retired content, which existing votes still refer to.
export const selectTitlesById = (state: RootState) => state.catalog.titles;
export const selectDilemmasById = (state: RootState) => state.catalog.dilemmas;
const selectConceptsById = (state: RootState) => state.catalog.concepts;

export const selectTitle = (state: RootState, titleId: string) => selectTitlesById(state)[titleId];
export const selectDilemma = (state: RootState, dilemmaId: string) =>
  selectDilemmasById(state)[dilemmaId];
export const selectConcept = (state: RootState, conceptId: string | null) =>
  conceptId === null ? undefined : selectConceptsById(state)[conceptId];

export const selectConcepts = createSelector([selectConceptsById], (concepts) =>
  Object.values(concepts),
);

/** Holds only published titles that have a published dilemma. */
export const selectPublishedDilemmasByTitleId = createSelector(
  [selectTitlesById, selectDilemmasById],
  (titles, dilemmas) => {
    const dilemmasByTitleId: Record<string, Dilemma[]> = {};
    for (const dilemma of Object.values(dilemmas)) {
      if (dilemma.status === 'published' && titles[dilemma.titleId]?.status === 'published') {
        (dilemmasByTitleId[dilemma.titleId] ??= []).push(dilemma);
      }
    }
    for (const titleDilemmas of Object.values(dilemmasByTitleId)) {
      titleDilemmas.sort(compareDilemmas);
    }
    return dilemmasByTitleId;
  },
);

/** The titles that Home lists, in no defined order. */
export const selectPublishedTitles = createSelector(
  [selectTitlesById, selectPublishedDilemmasByTitleId],
  (titles, dilemmasByTitleId) => Object.values(titles).filter(({ id }) => id in dilemmasByTitleId),
);

/** The title's published dilemmas, in the curator's order. */
export const selectTitleDilemmas = (state: RootState, titleId: string) =>
  selectPublishedDilemmasByTitleId(state)[titleId] ?? NO_DILEMMAS;
