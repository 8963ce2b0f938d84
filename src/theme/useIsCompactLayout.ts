import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 300;

/** Reports whether the text size leaves too little width for controls that sit side by side. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
