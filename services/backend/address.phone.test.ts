import appJson from '@/app.json';

// expo-constants runs as it is, on what the native side gives it in each kind of build.
jest.unmock('expo-constants');

const config = { ...appJson.expo, version: '1.2.3' };
const servedBy = (hostUri) => ({ metadata: {}, extra: { expoClient: { ...config, hostUri } } });

function launch({ manifest = config, launcherManifest = undefined }) {
  jest.resetModules();
  jest
    .spyOn(jest.requireMock('expo-modules-core'), 'requireOptionalNativeModule')
    .mockImplementation((name) => (name === 'ExponentConstants' ? { manifest } : null));
  const manifestString = JSON.stringify(launcherManifest);
  jest.requireActual('react-native').NativeModules.EXDevLauncher = manifestString && { manifestString };
  return { ...jest.requireActual('./address'), ...jest.requireActual('../support/diagnostics') };
}

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

test.each([
  ['Expo Go', { manifest: servedBy('desk.example:8081') }, 'http://desk.example:4180'],
  ['a development build', { launcherManifest: servedBy('desk.example:8081') }, 'http://desk.example:4180'],
  ['a development build over USB', { launcherManifest: servedBy('127.0.0.1:8081') }, 'http://127.0.0.1:4180'],
])('in %s, the backend is on the computer that serves the code', (_, build, address) => {
  expect(launch(build).backendAddress()).toBe(address);
});

test('EXPO_PUBLIC_API_URL comes first', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://sync.example.com';
  expect(launch({ manifest: servedBy('desk.example:8081') }).backendAddress()).toBe(
    'https://sync.example.com',
  );
});

test('a build with no address says what to set', () => {
  expect(launch({}).backendAddress).toThrow('Set EXPO_PUBLIC_API_URL');
});

test('diagnostics name the system and the app’s version', () => {
  expect(launch({}).describeDevice()).toEqual({
    device: expect.stringMatching(/iOS|Android/),
    appVersion: '1.2.3',
  });
});
