import path from 'node:path';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const RULES = 'data_extraction_rules';

/** Android walks each of these folders by itself, so excluding `root` does not cover the others. */
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withBackupAttributes: ConfigPlugin = (config) =>
  withAndroidManifest({ ...config, android: { ...config.android, allowBackup: false } }, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });

/** From Android 12 on, `allowBackup` no longer stops the transfer to a new device; these rules do. */
const withExtractionRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const everything = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml', `${RULES}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything } },
      });
      return mod;
    },
  ]);

const EXCLUDE_FOLDERS = `    for directory: FileManager.SearchPathDirectory in [.documentDirectory, .applicationSupportDirectory] {
      var folder = try? FileManager.default.url(for: directory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? folder?.setResourceValues(values)
    }`;

/**
 * iOS has no switch for backups, only a mark on files and folders, so each launch marks Documents
 * (expo-sqlite's databases) and Application Support (AsyncStorage).
 */
const withExcludedFolders: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FOLDERS,
      tag: 'no-backups',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

/** Keeps routes, reports, searches and the install id out of cloud backups and device transfers. */
export const withoutBackups: ConfigPlugin = (config) =>
  withExcludedFolders(withExtractionRules(withBackupAttributes(config)));
