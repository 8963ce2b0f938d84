import { useWindowDimensions } from 'react-native';

/** The window width in points at the default text size that would hold the same amount of text. */
function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Reports whether controls that sit side by side must be smaller than on a common phone. */
export function useIsNarrowLayout(): boolean {
  return useEffectiveWidth() < 360;
}

/** Reports whether the text size leaves too little width for controls to sit side by side. */
export function useIsCompactLayout(): boolean {
  return useEffectiveWidth() < 300;
}
