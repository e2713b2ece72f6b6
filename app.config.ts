// Expo compiles only this file; tsx lets it import other TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';
import { LOCATION_REASON } from './plugins/permissionTexts';
import { withAndroidQueries } from './plugins/withAndroidQueries';
import { withFreshBundle } from './plugins/withFreshBundle';
import { withoutBackups } from './plugins/withoutBackups';
import { LANGUAGES } from './src/domain/languages';
import { COLORS } from './src/theme/colors';

const APP_ID = 'eu.cngfinder.app';

const config: ExpoConfig = {
  name: 'CNG Finder',
  slug: 'cng-station-finder',
  description,
  version,
  scheme: 'cngfinder',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASON[language] } },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ['comgooglemaps', 'waze', 'osmandmaps'] },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.light.accent,
    },
    // Expo's template and the libraries' own manifests ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    '@maplibre/maplibre-react-native',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: COLORS.light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.dark.page },
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default withoutBackups(withAndroidQueries(withFreshBundle(config)));
