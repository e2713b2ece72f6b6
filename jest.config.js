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

const shared = {
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')})/)`],
};

/** The app's own tests run once per phone platform. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transformIgnorePatterns: shared.transformIgnorePatterns,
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
      transformIgnorePatterns: shared.transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
