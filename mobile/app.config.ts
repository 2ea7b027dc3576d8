import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.ESTATE_APP_ID ?? 'org.example.estate';
const MAPS_KEY = process.env.GOOGLE_MAPS_KEY;
const BUILD_NUMBER = process.env.ESTATE_BUILD_NUMBER ?? '1';
const RELEASE_KEY = {
  keystore: process.env.ANDROID_KEYSTORE,
  alias: process.env.ANDROID_KEY_ALIAS ?? 'upload',
};
const VIOLET = '#5f09fe';

if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER))
  throw new Error('ESTATE_BUILD_NUMBER must be a whole number from 1 to 999999999, higher for each upload.');

// The sentences of iOS's permission prompts, by language. Android words its own.
const WORDING = path.join(__dirname, '../contract/src/wording');
const LANGUAGES = readdirSync(WORDING).filter((name) => !name.includes('.'));
const promptsIn = (language: string): Record<string, string> =>
  JSON.parse(readFileSync(path.join(WORDING, language, 'permissions.json'), 'utf8'));
const PROMPTS = promptsIn('en');
const CAMERA = PROMPTS.NSCameraUsageDescription;

const config: ExpoConfig = {
  name: 'Estate',
  slug: 'housing-estate-community',
  version: '0.1.0',
  // Some providers accept only the app's id as the scheme of a sign-in redirect.
  scheme: ['estate', APP_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, buildNumber: BUILD_NUMBER },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // Cached posts, chats and directions stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: VIOLET,
    },
    // Without it Android may hold a reminder back until the loan has ended.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: promptsIn(language) }])),
  web: { output: 'single', favicon: './assets/icon.png' },
  extra: { appId: APP_ID, hasMapsKey: Boolean(MAPS_KEY) },
  plugins: [
    './plugins/without-vendors',
    ['./plugins/release-key', RELEASE_KEY],
    // An app that is built with the iOS 27 SDK and has no scenes ends at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-notifications', { icon: './assets/notification.png', color: VIOLET }],
    'expo-background-task',
    ['expo-router', { sitemap: false }],
    'expo-web-browser',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: VIOLET }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission: CAMERA, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: PROMPTS.NSPhotoLibraryUsageDescription,
        cameraPermission: CAMERA,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PROMPTS.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links CoreMotion whatever its options, and the store then insists on a sentence.
        motionUsagePermission: PROMPTS.NSMotionUsageDescription,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY, iosGoogleMapsApiKey: MAPS_KEY }],
  ],
};

export default config;
