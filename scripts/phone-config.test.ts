import { execFileSync } from 'node:child_process';

/** What the config plugins put into the native projects. */
const { pluginHistory, modResults } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
)._internal;
const { infoPlist } = modResults.ios;
const { manifest } = modResults.android.manifest;

test('iOS has the scene life cycle, without which a build from Xcode 27 stops at launch', () => {
  const { UIWindowSceneSessionRoleApplication } = infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
  expect(UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('a development build has the launcher, which tells the app where its computer is', () => {
  expect(pluginHistory).toHaveProperty('expo-dev-launcher');
  const scheme = 'exp+writing-statistics-tracker';
  expect(infoPlist.CFBundleURLTypes).toContainEqual({ CFBundleURLSchemes: [scheme] });
  expect(JSON.stringify(manifest.application)).toContain(scheme);
});

test('the app asks for nothing but its location, while in use', () => {
  // The launcher takes its request for the local network out of release builds. Motion is never asked for, but
  // expo-location links its API, and App Store Connect refuses a build that does so without a purpose text.
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android keeps the database out of cloud backups, and sends its back button to the app', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:enableOnBackInvokedCallback': 'false',
  });
});
