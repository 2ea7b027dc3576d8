// Only what needs a phone is mocked. Hooks, stores and the network are the app's own.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, Marker: View, PROVIDER_GOOGLE: 'google' };
});

jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react').createElement('Image', props), {
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  }),
}));

jest.mock('expo-crypto', () => {
  const { hash, randomBytes, randomFillSync } = require('node:crypto');
  return {
    getRandomBytes: randomBytes,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) => hash(algorithm, text, encoding),
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
  };
});

// The package does not export its native half.
jest.mock('../../../node_modules/expo-linking/build/ExpoLinking', () => ({
  getLinkingURL: jest.fn(() => null),
  addListener: () => ({ remove() {} }),
}));

// As in the library's Swift, writing over an item keeps the protection that it was made with.
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  const slot = (name, { keychainService = 'app' } = {}) => `${keychainService} ${name}`;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
    async getItemAsync(name, options) {
      const item = secrets.get(slot(name, options));
      if (item && !item.keychainAccessible && require('./phone').phone.isLocked)
        throw new Error('User interaction is not allowed');
      return item?.value ?? null;
    },
    async setItemAsync(name, value, options) {
      secrets.set(slot(name, options), { ...(secrets.get(slot(name, options)) ?? options), value });
    },
    deleteItemAsync: async (name, options) => void secrets.delete(slot(name, options)),
  };
});

// The preset passes for Expo Go, where the notification and task libraries hold back.
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));

const mockHalf = (name) => require('./phone').nativeHalves[name];
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => mockHalf('permissions'));
jest.mock('expo-notifications/build/NotificationChannelManager', () => mockHalf('channels'));
jest.mock('expo-notifications/build/NotificationScheduler', () => mockHalf('scheduler'));
jest.mock('expo-notifications/build/NotificationPresenterModule', () => mockHalf('presenter'));
jest.mock('expo-notifications/build/BadgeModule', () => mockHalf('badge'));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => mockHalf('taps'));
jest.mock('expo-notifications/build/NotificationsHandlerModule', () => mockHalf('handler'));
jest.mock('expo-notifications/build/PushTokenManager', () => mockHalf('pushTokens'));
jest.mock('expo-notifications/build/ServerRegistrationModule', () => mockHalf('pushRegistration'));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-task-manager/build/ExpoTaskManager', () => mockHalf('taskManager'));
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => mockHalf('backgroundTask'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({ resultCode: 0 })) }));
beforeEach(() => require('./phone').phone.reset());

// The preset's Android has no model, which every real one has.
Object.assign(require('react-native').Platform.constants, { Model: 'Pixel 9' });
