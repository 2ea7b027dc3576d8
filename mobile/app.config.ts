import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.ESTATE_APP_ID ?? 'org.example.estate';
const MAPS_KEY = process.env.GOOGLE_MAPS_KEY;
const VIOLET = '#5f09fe';

const CAMERA = "The camera scans your estate's join code.";

const config: ExpoConfig = {
  name: 'Estate',
  slug: 'housing-estate-community',
  version: '0.1.0',
  // Some providers accept only the app's id as the scheme of a sign-in redirect.
  scheme: ['estate', APP_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // Cached posts, chats and directions stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: VIOLET,
    },
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  extra: { appId: APP_ID, hasMapsKey: Boolean(MAPS_KEY) },
  plugins: [
    // Screens are not split into bundles, or a browser could not open a new one offline.
    ['expo-router', { sitemap: false }],
    'expo-web-browser',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: VIOLET }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission: CAMERA, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'You choose which photos to show your neighbours.',
        cameraPermission: CAMERA,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your position centres the map, and places a new estate.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY, iosGoogleMapsApiKey: MAPS_KEY }],
  ],
};

export default config;
