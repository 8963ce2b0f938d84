const { withAndroidManifest } = require('expo/config-plugins');

/** From API 29, saving an image needs no permission. The template declares it up to API 32. */
module.exports = function withWritePermissionLimit(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const permission = config.modResults.manifest['uses-permission'].find(
      (element) => element.$['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = '28';
    return config;
  });
};
