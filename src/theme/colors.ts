export const darkColors = {
  background: '#0F0E0D',
  surface: '#1A1816',
  surfaceRaised: '#262320',
  border: '#332F2B',
  outline: '#7A7268',
  text: '#F5EFE6',
  textSecondary: '#ABA295',
  accent: '#F4B942',
  onAccent: '#14110B',
  error: '#FF8A7A',
  pragmatism: '#84B6E8',
  idealism: '#F2C14E',
  individual: '#F5987A',
  collective: '#5FCFB5',
  truth: '#AFA6F7',
  mercy: '#F29BC1',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#F7F2E9',
  surface: '#FFFDF9',
  surfaceRaised: '#ECE5D8',
  border: '#DED5C5',
  outline: '#8A8072',
  text: '#1C1915',
  textSecondary: '#655D51',
  accent: '#8F5700',
  onAccent: '#FFFDF9',
  error: '#B3261E',
  pragmatism: '#22609E',
  idealism: '#7F5E00',
  individual: '#A8431F',
  collective: '#0B6E5A',
  truth: '#5647BD',
  mercy: '#A62F68',
};

export const SCRIM_COLOR = '#00000099';

/** Appends an alpha channel to a #RRGGBB `color`. `opacity` ranges from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** Combines #RRGGBB `colors` with the "screen" blend mode, which react-native-svg lacks. */
export function blendColors(...colors: string[]): string {
  const channels = [1, 3, 5].map((offset) => {
    const inverse = colors.reduce(
      (product, color) => product * (1 - parseInt(color.slice(offset, offset + 2), 16) / 255),
      1,
    );
    return Math.round(255 * (1 - inverse));
  });
  return `rgb(${channels.join(', ')})`;
}
