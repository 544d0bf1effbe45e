import Constants from 'expo-constants';

import { describeDevice } from '../support/diagnostics';
import { backendAddress } from './address';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { version: '1.2.3' } } }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete Constants.expoConfig.hostUri;
});

test('in development, the backend is on the computer that serves the code', () => {
  Constants.expoConfig.hostUri = 'desk.example:8081';
  expect(backendAddress()).toBe('http://desk.example:4180');
});

test('EXPO_PUBLIC_API_URL comes first', () => {
  Constants.expoConfig.hostUri = 'desk.example:8081';
  process.env.EXPO_PUBLIC_API_URL = 'https://sync.example.com';
  expect(backendAddress()).toBe('https://sync.example.com');
});

test('a build with no address says what to set', () => {
  expect(backendAddress).toThrow('Set EXPO_PUBLIC_API_URL');
});

test('diagnostics name the system and the app’s version', () => {
  expect(describeDevice()).toEqual({ device: expect.stringMatching(/iOS|Android/), appVersion: '1.2.3' });
});
