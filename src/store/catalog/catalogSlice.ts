import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_CATALOG_STATE, type CatalogState } from '../../services/catalog/catalogService';

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState: INITIAL_CATALOG_STATE,
  reducers: {
    // Immer does not traverse a frozen value, which would cost time for each of its records.
    catalogChanged: (_state, { payload }: PayloadAction<CatalogState>) => freeze(payload),
  },
});

export const { catalogChanged } = catalogSlice.actions;
