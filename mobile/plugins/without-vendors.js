const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const REMOVED_SERVICES = [
  // It receives Firebase's pushes.
  'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  // Google's logging library finds its uploader here. Without one it drops the usage reports of ML Kit.
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
];

/** Takes out the push and reporting parts that libraries bring. List it first, since the first plugin has the last word. */
module.exports = function withoutVendors(config) {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => !REMOVED_SERVICES.includes($['android:name'])),
      ...REMOVED_SERVICES.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
    ];
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return mod;
  });
};
