const { withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's total size on Android from 6 MB, which a large catalog exceeds. */
module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults.push({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' });
    return config;
  });
};
