const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RULES = { exclude: { $: { domain: 'file', path: 'datastore/RN_KEYCHAIN.preferences_pb' } } };

const RULE_RESOURCES = [
  // Android 11 and earlier
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: { 'full-backup-content': RULES },
  },
  // Android 12 and later
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': RULES, 'device-transfer': RULES } },
  },
];

function addManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RULE_RESOURCES) {
    application.$[attribute] = `@xml/${name}`;
  }
  return config;
}

async function writeRuleResources(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  for (const { name, xml } of RULE_RESOURCES) {
    await XML.writeXMLAsync({ path: path.join(directory, `${name}.xml`), xml });
  }
  return config;
}

/**
 * Excludes the encrypted tokens from Android backups. Their Keystore key is never restored, so on
 * a new phone react-native-keychain would reject every read instead of reporting no secret.
 */
module.exports = function withBackupRules(appConfig) {
  const config = withAndroidManifest(appConfig, addManifestAttributes);
  return withDangerousMod(config, ['android', writeRuleResources]);
};
