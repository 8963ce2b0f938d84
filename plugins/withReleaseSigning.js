const { withAppBuildGradle } = require('expo/config-plugins');

const RELEASE_SIGNING_SCRIPT = `
// Without these variables, a release build fails; it is never signed with the debug key.
android {
    signingConfigs {
        release {
            def keystorePath = System.getenv('ANDROID_KEYSTORE_PATH')
            storeFile = keystorePath ? file(keystorePath) : null
            storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('ANDROID_KEY_ALIAS')
            keyPassword = System.getenv('ANDROID_KEY_PASSWORD')
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.release
        }
    }
}
`;

module.exports = function withReleaseSigning(appConfig) {
  return withAppBuildGradle(appConfig, (config) => {
    config.modResults.contents += RELEASE_SIGNING_SCRIPT;
    return config;
  });
};
