import { screen } from '@testing-library/react-native';

import { openTab, renderAnsweredApp } from '../../../dev/testing/playerActions';
import { pressButton } from '../../../dev/testing/renderApp';

const IMAGE_URI = 'file:///capture.png';

/** Returns the adapter mocks of the device. */
async function renderShareScreen() {
  const optionIds = [1, 2, 3, 4, 5].map((number) => `dilemma-${number}-a`);
  const { device } = await renderAnsweredApp(optionIds);
  await openTab('Profile');
  await pressButton('Share your profile');
  return device.mocks;
}

it('previews the archetype and the scores without scene text', async () => {
  await renderShareScreen();
  expect(screen.getByText('The Reformer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Truth–Mercy: −50')).toBeOnTheScreen();
  expect(screen.queryByText(/Setup of|Text of/)).toBeNull();
});

it('shares a 1080 × 1920 capture without using the photo library', async () => {
  const { viewCapture, shareSheet, photoLibrary } = await renderShareScreen();
  await pressButton('Share');
  expect(viewCapture.capturePng.mock.calls.map(([, size]) => size)).toEqual([
    { width: 1080, height: 1920 },
  ]);
  expect(shareSheet.shareImage).toHaveBeenCalledWith(IMAGE_URI);
  expect(photoLibrary.saveImage).not.toHaveBeenCalled();
});

it('saves the capture to the photo library', async () => {
  const { photoLibrary } = await renderShareScreen();
  await pressButton('Save image');
  expect(photoLibrary.saveImage).toHaveBeenCalledWith(IMAGE_URI);
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
});

it('offers the share sheet when photo access is denied', async () => {
  const { photoLibrary, shareSheet } = await renderShareScreen();
  photoLibrary.saveImage.mockResolvedValue('denied');
  await pressButton('Save image');
  expect(screen.getByText(/No access to your photos/)).toBeOnTheScreen();
  await pressButton('Share instead');
  expect(shareSheet.shareImage).toHaveBeenCalledWith(IMAGE_URI);
});

it('shares again after a share sheet that never settles', async () => {
  const { shareSheet } = await renderShareScreen();
  shareSheet.shareImage.mockReturnValue(new Promise(() => undefined));
  await pressButton('Share');
  await pressButton('Share');
  expect(shareSheet.shareImage).toHaveBeenCalledTimes(2);
});

it('reports a failed capture and allows another attempt', async () => {
  const { viewCapture } = await renderShareScreen();
  viewCapture.capturePng.mockRejectedValue(new Error('The view has no size'));
  await pressButton('Share');
  expect(screen.getByText(/Couldn’t create the image/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

it('reports a share sheet that fails to open', async () => {
  const { shareSheet } = await renderShareScreen();
  shareSheet.shareImage.mockRejectedValue(new Error('No activity handles the intent'));
  await pressButton('Share');
  expect(screen.getByText(/Couldn’t open sharing/)).toBeOnTheScreen();
});
