import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../types';

export const viewCapture: ViewCapture = {
  async capturePng(viewRef, size) {
    if (!viewRef.current) throw new Error('viewRef does not refer to a mounted view');

    // view-shot takes points and returns a path on iOS; it takes pixels and returns a URI on Android.
    const isIos = Platform.OS === 'ios';
    const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
    const location = await captureRef(viewRef.current, {
      format: 'png',
      result: 'tmpfile',
      width: size.width / pixelsPerUnit,
      height: size.height / pixelsPerUnit,
    });
    return isIos ? `file://${location}` : location;
  },
};
