import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DEFAULT_BACKEND_PORT } from '@/domain/wire/address';

import { DEMO_PORT } from '../demo';

export function backendAddress(): string {
  if (process.env.EXPO_PUBLIC_API_URL && !DEMO_PORT) return process.env.EXPO_PUBLIC_API_URL;
  const onWeb = Platform.OS === 'web';
  // In development the backend runs on the computer that serves the app's code.
  const expoHost = onWeb ? location.host : Constants.expoConfig?.hostUri;
  if (__DEV__ && expoHost) {
    const port = DEMO_PORT ?? process.env.EXPO_PUBLIC_BACKEND_PORT ?? DEFAULT_BACKEND_PORT;
    return `http://${expoHost.replace(/:\d+$/, '')}:${port}`;
  }
  if (onWeb) return location.origin;
  throw new Error('This build has no server address. Set EXPO_PUBLIC_API_URL and build it again.');
}
