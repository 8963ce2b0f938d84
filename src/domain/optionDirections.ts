import type { AxisWeights } from './axes';
import { calculateDeltas, calculateProfile, type AxisDelta } from './profile';

const EMPTY_PROFILE = calculateProfile([]);

/** Returns the arrows of `option` without score changes, for an answer that was given earlier. */
export function listOptionDirections(option: AxisWeights): AxisDelta[] {
  return calculateDeltas(option, EMPTY_PROFILE, EMPTY_PROFILE);
}
