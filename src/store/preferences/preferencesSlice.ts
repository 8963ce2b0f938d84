import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { DEFAULT_LOCALE, LOCALES, type Locale } from '../../domain/locale';

export const THEME_PREFERENCES = ['system', 'dark', 'light'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

interface Preferences {
  locale: Locale;
  theme: ThemePreference;
}

export const preferencesDocument = {
  key: 'preferences',
  version: 1,
  schema: v.object({
    locale: v.fallback(v.optional(v.picklist(LOCALES)), undefined),
    theme: v.fallback(v.optional(v.picklist(THEME_PREFERENCES)), undefined),
  }),
};

const initialState: Preferences = { locale: DEFAULT_LOCALE, theme: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesRestored: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      locale: payload.locale ?? state.locale,
      theme: payload.theme ?? state.theme,
    }),
    setLocale(state, { payload }: PayloadAction<Locale>) {
      state.locale = payload;
    },
    setThemePreference(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
  },
  selectors: {
    selectLocale: (state) => state.locale,
    selectThemePreference: (state) => state.theme,
  },
});

export const { preferencesRestored, setLocale, setThemePreference } = preferencesSlice.actions;
export const { selectLocale, selectThemePreference } = preferencesSlice.selectors;
