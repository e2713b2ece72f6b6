import { withAppBuildGradle } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const ALWAYS_BUNDLE = `
tasks.matching { it.name ==~ /createBundle.*JsAndAssets/ }.configureEach { outputs.upToDateWhen { false } }
`;

/**
 * Gradle bundles again only when a source file has changed. Without this, a release would keep an old
 * dataset or old settings, and pass by the check against the sample.
 */
export const withFreshBundle: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(ALWAYS_BUNDLE)) mod.modResults.contents += ALWAYS_BUNDLE;
    return mod;
  });
