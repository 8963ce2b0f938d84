import { AXIS_POLES } from '../domain/axes';
import { darkColors, lightColors } from './colors';

const BACKGROUNDS = ['background', 'surface', 'surfaceRaised'] as const;
const POLES = Object.values(AXIS_POLES).flatMap(({ negative, positive }) => [negative, positive]);
const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'error', ...POLES] as const;

/** The relative luminance of a #RRGGBB `color`, as WCAG 2 defines it. */
function calculateLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, coefficient, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + coefficient * linearValue;
  }, 0);
}

function calculateContrast(foreground: string, background: string) {
  const ratio = (calculateLuminance(foreground) + 0.05) / (calculateLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_scheme, colors) => {
  function calculateMinContrast(color: string) {
    return Math.min(...BACKGROUNDS.map((name) => calculateContrast(color, colors[name])));
  }

  it.each(TEXT_COLORS)('gives %s a contrast of 4.5:1 on every background', (name) => {
    expect(calculateMinContrast(colors[name])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['accent', 'error'] as const)('gives onAccent a contrast of 4.5:1 on %s', (name) => {
    expect(calculateContrast(colors.onAccent, colors[name])).toBeGreaterThanOrEqual(4.5);
  });

  it('gives outline a contrast of 3:1 on every background', () => {
    expect(calculateMinContrast(colors.outline)).toBeGreaterThanOrEqual(3);
  });
});
