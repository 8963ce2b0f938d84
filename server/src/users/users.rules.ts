export const LOCALES = ['en', 'ru'] as const;
export type Locale = (typeof LOCALES)[number];

export const AGE_BANDS = ['13-17', '18-24', '25-34', '35-44', '45-54', '55+'] as const;

export interface Demographics {
  ageBand: (typeof AGE_BANDS)[number] | null;
  country: string | null;
  demographicsChangedAt: Date | null;
}

/**
 * The existing account's values win where set. The result is dated after both inputs, so that
 * both phones adopt it and a delayed request cannot undo it.
 */
export function mergeDemographics(existing: Demographics, anonymous: Demographics): Demographics {
  const existingTime = existing.demographicsChangedAt?.getTime() ?? 0;
  return {
    ageBand: existing.ageBand ?? anonymous.ageBand,
    country: existing.country ?? anonymous.country,
    demographicsChangedAt: anonymous.demographicsChangedAt
      ? new Date(Math.max(existingTime, anonymous.demographicsChangedAt.getTime()) + 1)
      : existing.demographicsChangedAt,
  };
}
