import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_CATALOG_STATE, type CatalogState } from '../../services/catalog/catalogService';

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState: INITIAL_CATALOG_STATE,
  reducers: {
    catalogChanged: (_state, { payload }: PayloadAction<CatalogState>) => payload,
  },
});

export const { catalogChanged } = catalogSlice.actions;
