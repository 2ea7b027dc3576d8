// Metro keeps whatever a library imports, used or not, and every first visit would pay for it.
// The imports below become empty modules. Before using one of these features, take it off its list.

/** Each is the path of a library's importing files, and the ends of what they may not import. */
const EVERYWHERE = [
  // Messages in dozens of languages, a compiler, and converters to and from JSON.
  [
    'zod/',
    ['locales/index', 'compile', 'serialize', 'deserialize', 'from-json-schema', 'json-schema-generator'],
  ],
  ['zod/', ['to-json-schema', 'json-schema-processors', 'deep-partial', 'in-out']],
  // The app draws its own toasts.
  ['react-native-toast-message/', ['BaseToast', 'SuccessToast', 'ErrorToast', 'InfoToast']],
  // The app's text is whole sentences, read with `t`.
  [
    'react-i18next/dist/es/index',
    ['Trans', 'TransWithoutContext', 'IcuTrans', 'IcuTransWithoutContext', 'withTranslation'],
  ],
];

const IN_A_BROWSER = [
  // It is optional there, and serves to run gestures off the JavaScript thread, which a browser cannot do.
  ['react-native-gesture-handler/', ['react-native-reanimated']],
  // Requests go through XMLHttpRequest, which reports an upload's progress.
  ['axios/lib/adapters/', ['fetch']],
  // The socket is always a WebSocket.
  ['engine.io-client/', ['polling-fetch', 'polling-xhr', 'polling-xhr.node', 'webtransport']],
  // Photos have a ThumbHash, and the app encrypts nothing.
  ['expo-image/src/utils/blurhash/', ['decode']],
  ['expo-crypto/', ['aes']],
  // The app draws its own headers, tab bar, links and error screens.
  [
    'expo-router/build/',
    [
      'Header/Header',
      'HeaderBackButton',
      'HeaderBackground',
      'HeaderButton',
      'HeaderTitle',
      'Badge',
      'Button',
    ],
  ],
  [
    'expo-router/build/',
    ['BottomTabItem', 'PlatformPressable', 'Link', 'ErrorBoundary', 'Sitemap', 'Unmatched'],
  ],
  // What only a phone's native navigation has, and navigators that the app does not use.
  ['expo-router/build/', ['toolbar', 'experimental-stack', 'standard-navigation']],
  [
    'react-native-screens/lib/module/index',
    ['ScreenStackItem', 'ScreenStackHeaderConfig', 'ScreenFooter', 'tabs'],
  ],
  // React Navigation's own ways in, which the router has replaced.
  [
    'expo-router/build/react-navigation/',
    ['NavigationContainer', 'ServerContainer', 'StaticNavigation', 'createStaticNavigation', 'DrawerRouter'],
  ],
  [
    'expo-router/build/react-navigation/',
    ['getPathFromState', 'getStateFromPath', 'useLinkProps', 'useLinkTo'],
  ],
  // Only the router imports all of react-native-web. Other code imports each part by itself, and still gets these.
  [
    'react-native-web/dist/index',
    `Button CheckBox Clipboard Image ImageBackground KeyboardAvoidingView LayoutAnimation Picker ProgressBar SectionList
     Switch Touchable TouchableHighlight TouchableOpacity TouchableWithoutFeedback Vibration`.split(/\s+/),
  ],
  [
    'react-native-web/dist/vendor/react-native/Animated/Animated.js',
    ['AnimatedImage', 'AnimatedSectionList'],
  ],
];

/**
 * @param {string} importer The path of the file that imports.
 * @param {string} name What it imports, as it is written there.
 * @param {string | null} platform
 */
function isUnusedImport(importer, name, platform) {
  const file = importer.replaceAll('\\', '/');
  const imported = `/${name.replace(/\.[cm]?js$/, '')}`;
  return [...EVERYWHERE, ...(platform === 'web' ? IN_A_BROWSER : [])].some(
    ([library, unused]) =>
      file.includes(`/node_modules/${library}`) && unused.some((end) => imported.endsWith(`/${end}`)),
  );
}

module.exports = { isUnusedImport };
