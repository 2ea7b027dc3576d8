const path = require('node:path');
const { AndroidConfig, withAppBuildGradle, withGradleProperties } = require('expo/config-plugins');

// Gradle reads the password as it builds, so it is written to no file.
const SIGNING = `
android {
    signingConfigs {
        estate {
            storeFile file(findProperty('estate.keystore'))
            keyAlias findProperty('estate.keyAlias')
            storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyPassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = signingConfigs.estate
}
`;

/** Signs Android's release with the estate's own key, in place of the debug key that every Expo project shares. */
module.exports = function withReleaseKey(config, { keystore, alias }) {
  if (!keystore) return config;
  // A backslash is an escape in a properties file.
  const file = path.resolve(keystore).replaceAll(path.sep, '/');

  config = withGradleProperties(config, (mod) => {
    for (const [name, value] of Object.entries({ 'estate.keystore': file, 'estate.keyAlias': alias }))
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, name, value);
    return mod;
  });

  return withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(SIGNING)) mod.modResults.contents += SIGNING;
    return mod;
  });
};
