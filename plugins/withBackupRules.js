const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

// With no <include> rule Android backs up everything else, including the database (files/SQLite)
// and the settings (databases/RKStorage).
const RULES = {
  exclude: [
    // The `file` domain is Context.getFilesDir(), which is Paths.document in expo-file-system.
    { $: { domain: 'file', path: 'photos' } },
    // The keys that decrypt these values never leave the device's Keystore.
    { $: { domain: 'sharedpref', path: 'SecureStore.xml' } },
  ],
};

const RULE_FILES = [
  {
    // Android 11 and earlier.
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: { 'full-backup-content': RULES },
  },
  {
    // Android 12 and later.
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': RULES, 'device-transfer': RULES } },
  },
];

async function writeRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  for (const { resourceName, xml } of RULE_FILES) {
    await XML.writeXMLAsync({ path: path.join(outputDirectory, `${resourceName}.xml`), xml });
  }
  return config;
}

function setManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, resourceName } of RULE_FILES) {
    application.$[attribute] = `@xml/${resourceName}`;
  }
  return config;
}

/**
 * Excludes photos and secure storage from Android's cloud backup and device transfer.
 * Requires `configureAndroidBackup: false` on the expo-secure-store plugin.
 */
module.exports = function withBackupRules(config) {
  const configWithRuleFiles = withDangerousMod(config, ['android', writeRuleFiles]);
  return withAndroidManifest(configWithRuleFiles, setManifestAttributes);
};
