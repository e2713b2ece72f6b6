import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'CNG Finder',
  slug: 'cng-station-finder',
  scheme: 'cngfinder',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router', '@maplibre/maplibre-react-native'],
  experiments: { typedRoutes: true },
};

export default config;
