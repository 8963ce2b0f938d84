import { MAX_SCORE } from '../../domain/profile';

export const PLOT_HEIGHT = 148;
/** Keeps the selected point's marker inside the drawing area. */
export const PLOT_INSET = 8;

export function getY(score: number): number {
  return PLOT_HEIGHT / 2 - (score / MAX_SCORE) * (PLOT_HEIGHT / 2 - PLOT_INSET);
}

/** Points are evenly spaced, one per answer. A single point is centred. */
export function getX(index: number, pointCount: number, width: number): number {
  const fraction = pointCount > 1 ? index / (pointCount - 1) : 0.5;
  return PLOT_INSET + fraction * (width - 2 * PLOT_INSET);
}

export function clampIndex(index: number, pointCount: number): number {
  return Math.max(0, Math.min(pointCount - 1, index));
}

export function findNearestIndex(x: number, pointCount: number, width: number): number {
  const fraction = (x - PLOT_INSET) / (width - 2 * PLOT_INSET);
  return clampIndex(Math.round(fraction * (pointCount - 1)), pointCount);
}
