import type { Axis, Pole } from './axes';

export type StatsBreakdown = 'age' | 'country';

/** The percentage of the group `key` that chose the option with the id `option`. */
export interface StatsEntry {
  /** `all`, `other`, `unknown`, an age band or a country code. */
  key: string;
  option: string;
  pct: number;
}

export type Stats = { locked: true; total: number } | { total: number; groups: StatsEntry[] };

export interface Recommendation {
  titleId: string;
  axis: Axis;
  reason: `toward${Capitalize<Pole>}`;
}
