export { useIsCompactLayout, useIsNarrowLayout } from './breakpoints';
export { applyOpacity, blendColors, darkColors, SCRIM_COLOR, type ColorName } from './colors';
export { durationsMs, radii, sizes, spacing } from './metrics';
export { getPlayerColor, ON_PLAYER_COLOR } from './playerColors';
export { createThemedStyles, ThemeProvider, useTheme, type ColorScheme } from './ThemeProvider';
export { fonts, typography, type TextVariant } from './typography';
