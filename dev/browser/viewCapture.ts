import { domToCanvas } from 'modern-screenshot';
import type { ViewCapture } from '../../src/services/adapters/types';

export const viewCapture: ViewCapture = {
  async capturePng(viewRef, size) {
    const element: unknown = viewRef.current;
    if (!(element instanceof HTMLElement)) {
      throw new Error('viewRef does not refer to a mounted view');
    }

    // The layout size ignores transforms, as the native capture does.
    const { offsetWidth: width, offsetHeight: height } = element;
    const rendering = await domToCanvas(element, { width, height, scale: size.width / width });

    // The size of `rendering` is rounded down, so it can be one pixel short.
    const canvas = new OffscreenCanvas(size.width, size.height);
    canvas.getContext('2d')?.drawImage(rendering, 0, 0, size.width, size.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/png' }));
  },
};
