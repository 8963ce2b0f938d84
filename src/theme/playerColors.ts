import { darkColors } from './colors';

/** Fills, which both themes share. A player's number always accompanies the color. */
const PLAYER_COLORS = [
  '#84B6E8',
  '#F29BC1',
  '#F2C14E',
  '#5FCFB5',
  '#B394F5',
  '#F58358',
  '#B2D65A',
  '#CFC8BC',
] as const;

/** The color of text on any player's fill. */
export const ON_PLAYER_COLOR = darkColors.onAccent;

export function getPlayerColor(playerIndex: number): string {
  return PLAYER_COLORS[playerIndex] ?? PLAYER_COLORS[0];
}
