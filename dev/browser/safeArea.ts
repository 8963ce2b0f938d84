import { getPreviewOption } from './previewOptions';

/** react-native-safe-area-context reads the insets from the padding of a hidden element. */
export function createSafeAreaRule({ top, bottom }: { top: number; bottom: number }): string {
  return `body > [style*='safe-area-inset'] { padding: ${top}px 0 ${bottom}px !important }`;
}

export function simulateSafeAreaInsets(): void {
  const insets = getPreviewOption('insets');
  if (!insets) return;

  const [top = 0, bottom = 0] = insets.split(',').map(Number);
  const style = document.createElement('style');
  style.textContent = createSafeAreaRule({ top, bottom });
  document.head.append(style);
}
