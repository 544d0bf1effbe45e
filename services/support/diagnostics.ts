import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { MOST_DEVICE_CHARACTERS, type Diagnostics } from '@/domain/support';

// The model, never the device's name, which is often its owner's.
function deviceModel(): string {
  if (Platform.OS === 'ios') return `${Platform.isPad ? 'iPad' : 'iPhone'}, iOS ${Platform.Version}`;
  if (Platform.OS !== 'android') return navigator.userAgent;
  const { Manufacturer, Model, Release } = Platform.constants;
  return `${Manufacturer} ${Model}, Android ${Release}`;
}

export function describeDevice(): Diagnostics {
  return {
    device: deviceModel().slice(0, MOST_DEVICE_CHARACTERS),
    appVersion: Constants.expoConfig?.version ?? 'unknown',
  };
}
