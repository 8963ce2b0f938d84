import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { viewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

const viewRef = { current: {} };
const size = { width: 1080, height: 1920 };

describe.each([
  { platform: 'ios', location: '/cache/image.png', expectedSize: { width: 360, height: 640 } },
  { platform: 'android', location: 'file:///cache/image.png', expectedSize: size },
])('on $platform', ({ platform, location, expectedSize }) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    captureRef.mockResolvedValue(location);
  });

  it("passes the size in the native module's unit", async () => {
    await viewCapture.capturePng(viewRef, size);

    expect(captureRef.mock.lastCall[1]).toMatchObject(expectedSize);
  });

  it('returns a file URI', async () => {
    await expect(viewCapture.capturePng(viewRef, size)).resolves.toBe('file:///cache/image.png');
  });
});

it('rejects a view that is not mounted', async () => {
  await expect(viewCapture.capturePng({ current: null }, size)).rejects.toThrow('mounted');
});
