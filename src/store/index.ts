export type { OutboxItem } from '../services/outbox/outboxItems';
export {
  selectDemographics,
  selectEmail,
  selectIsCurator,
  selectIsDeletionPending,
  selectSessionPhase,
} from './account/accountSlice';
export * from './account/accountThunks';
export { getQueryFailure } from './api/baseApi';
export { useGetMyStatsQuery, useGetRecommendationsQuery, useGetStatsQuery } from './api/statsApi';
export {
  dismissStorageFailure,
  selectApiBaseUrl,
  selectBootStatus,
  selectHasStorageFailure,
  selectIsOnline,
} from './app/appSlice';
export * from './app/appThunks';
export * from './catalog/catalogSelectors';
export * from './catalog/catalogThunks';
export type { AppDispatch } from './createAppThunk';
export * from './createStore';
export * from './hooks';
export * from './outbox/outboxSelectors';
export * from './outbox/outboxThunks';
export {
  selectLocale,
  selectThemePreference,
  setLocale,
  setThemePreference,
  THEME_PREFERENCES,
  type ThemePreference,
} from './preferences/preferencesSlice';
export { confirmSpoiler } from './preferences/spoilersSlice';
export type { RootState } from './rootReducer';
export * from './votes/exportAnswers';
export * from './votes/progressSelectors';
export * from './votes/votesSelectors';
export * from './votes/votesThunks';
