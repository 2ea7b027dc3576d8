import { languages } from '@estate/contract';
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';

/** What `expo prebuild` would write into the native projects. */
function introspect(settings) {
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, args, { env, stdio: 'pipe', encoding: 'utf8' });
  return JSON.parse(output);
}

const named = (elements) => Object.fromEntries(elements.map(({ $ }) => [$['android:name'], $]));

function expectIos({ infoPlist, entitlements }) {
  expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate');
  expect(infoPlist.NSMotionUsageDescription).toMatch(/^The app does not read your motion/);
  expect(infoPlist.CFBundleLocalizations).toEqual([...languages].sort());
  expect(infoPlist.CFBundleVersion).toBe('42');
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
  expect(infoPlist.UIBackgroundModes).toContain('processing');
  expect(infoPlist.UIBackgroundModes).not.toContain('remote-notification');
  expect(entitlements).toEqual({});
}

function expectAndroid({ manifest: { manifest }, gradleProperties }, android) {
  expect(android.versionCode).toBe(42);
  expect(android.googleServicesFile).toBeUndefined();
  expect(gradleProperties).toContainEqual({ type: 'property', key: 'estate.keystore', value: '/keys/a.jks' });
  expect(gradleProperties).toContainEqual({ type: 'property', key: 'estate.keyAlias', value: 'upload' });
  const removed = { 'tools:node': 'remove' };
  expect(named(manifest.application[0].service)).toMatchObject({
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery': removed,
    'expo.modules.notifications.service.ExpoFirebaseMessagingService': removed,
  });
  expect(named(manifest['uses-permission'])).toMatchObject({
    'com.google.android.c2dm.permission.RECEIVE': removed,
    'android.permission.SCHEDULE_EXACT_ALARM': {},
  });
}

test('the native project can launch and be uploaded, and has no push service', () => {
  const config = introspect({
    ESTATE_BUILD_NUMBER: '42',
    ANDROID_KEYSTORE: '/keys/a.jks',
    ANDROID_KEYSTORE_PASSWORD: 'not for any file',
  });
  const { ios, android } = config._internal.modResults;
  if (Platform.OS === 'ios') expectIos(ios);
  else expectAndroid(android, config.android);
  expect(JSON.stringify(config)).not.toContain('not for any file');
});

test('a build number that the stores would refuse is refused', () => {
  expect(() => introspect({ ESTATE_BUILD_NUMBER: '1.2' })).toThrow(
    /ESTATE_BUILD_NUMBER must be a whole number/,
  );
});
