import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';

export const COLUMN_GAP = spacing.md;
const MIN_POSTER_WIDTH = 96;
const MIN_COLUMN_COUNT = 2;

/** Fits as many columns as the window width and the text size allow. */
export function useGridLayout() {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gridWidth = width - insets.left - insets.right - 2 * sizes.screenMargin + COLUMN_GAP;
  const minCellWidth = MIN_POSTER_WIDTH * Math.max(1, fontScale) + COLUMN_GAP;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / minCellWidth));
  return { columnCount, posterWidth: gridWidth / columnCount - COLUMN_GAP };
}
