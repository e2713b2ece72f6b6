const ES_MODULES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@gorhom',
  '@maplibre',
  '@shopify',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'flatbush',
  'flatqueue',
  'kdbush',
];

const transformIgnorePatterns = [`/node_modules/(?!(${ES_MODULES.join('|')})/)`];

/** The app's own tests run once per phone platform. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Added to the preset's own transforms. The icons are `.mjs` files.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testPathIgnorePatterns: ['<rootDir>/src/(domain|search)/'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/src/domain', '<rootDir>/src/search', '<rootDir>/server', '<rootDir>/tools'],
      transform: {
        '\\.m?[jt]s$': [
          'babel-jest',
          { configFile: false, presets: ['babel-preset-expo'], caller: { platform: 'web', isServer: true } },
        ],
      },
      transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
