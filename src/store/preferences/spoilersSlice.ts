import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { getSpoilerKey, type SpoilerScope } from '../../domain/spoilers';
import { ACCOUNT_KEY_PREFIX } from '../../services/storage/documentStorage';
import { accountCleared } from '../account/accountSlice';

export const spoilersDocument = {
  key: `${ACCOUNT_KEY_PREFIX}spoilers`,
  version: 1,
  schema: v.object({ confirmedKeys: v.array(v.string()) }),
};

type SpoilersState = v.InferOutput<typeof spoilersDocument.schema>;

const initialState: SpoilersState = { confirmedKeys: [] };

export const spoilersSlice = createSlice({
  name: 'spoilers',
  initialState,
  reducers: {
    spoilersRestored: (_state, { payload }: PayloadAction<SpoilersState>) => payload,
    /** Records that the user has seen the film, or the season of the series. */
    confirmSpoiler(state, { payload }: PayloadAction<SpoilerScope>) {
      const key = getSpoilerKey(payload);
      if (!state.confirmedKeys.includes(key)) state.confirmedKeys.push(key);
    },
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { spoilersRestored, confirmSpoiler } = spoilersSlice.actions;
