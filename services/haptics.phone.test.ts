import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { hapticStep } from './haptics';

jest.mock('expo-haptics', () => ({
  AndroidHaptics: jest.requireActual('expo-haptics').AndroidHaptics,
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

test('a step through a chart is the system’s own tick, which on Android is not the timed vibration', () => {
  hapticStep();
  expect([selectionAsync.mock.calls, performAndroidHapticsAsync.mock.calls]).toEqual(
    Platform.OS === 'ios' ? [[[]], []] : [[], [['clock-tick']]],
  );
});
