export const AGE_BANDS = ['13-17', '18-24', '25-34', '35-44', '45-54', '55+'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export interface Demographics {
  ageBand: AgeBand | null;
  /** ISO 3166-1 alpha-2 code. */
  country: string | null;
}
