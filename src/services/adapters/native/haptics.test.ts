import { impactAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(),
  performAndroidHapticsAsync: jest.fn().mockResolvedValue(),
  selectionAsync: jest.fn().mockResolvedValue(),
}));

function playBothEffects(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  haptics.playSelection();
  haptics.playConfirmation();
}

it('calls no API that needs the VIBRATE permission on Android', () => {
  playBothEffects('android');

  expect(performAndroidHapticsAsync.mock.calls).toEqual([['clock-tick'], ['virtual-key']]);
  expect(selectionAsync).not.toHaveBeenCalled();
  expect(impactAsync).not.toHaveBeenCalled();
});

it('uses the feedback generators on iOS', () => {
  playBothEffects('ios');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(impactAsync).toHaveBeenCalledWith('light');
});
