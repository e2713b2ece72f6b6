const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.*', 'test/**', 'e2e/**'];

/** Each folder, and the folders of the project that it may import. */
const IMPORT_DIRECTION = {
  'src/domain': [],
  'src/search': ['src/domain'],
  'src/theme': [],
  'src/i18n': ['src/domain', 'src/search'],
  'src/api': ['src/domain', 'src/search'],
  'src/device': ['src/domain'],
  'src/store': ['src/domain', 'src/search', 'src/api', 'src/device'],
  'src/hooks': ['src/domain', 'src/search', 'src/api', 'src/device', 'src/store', 'src/i18n', 'src/theme'],
  'src/components': ['src/domain', 'src/search', 'src/hooks', 'src/i18n', 'src/theme'],
  app: ['src/components', 'src/hooks', 'src/theme'],
  server: ['src/domain', 'src/search', 'tools'],
  tools: ['src/domain', 'src/search', 'src/theme', 'server'],
};

const zones = Object.entries(IMPORT_DIRECTION).map(([target, allowed]) => ({
  target,
  from: Object.keys(IMPORT_DIRECTION).filter((folder) => folder !== target && !allowed.includes(folder)),
  message: `${target} may import only: ${allowed.join(', ') || 'itself'}.`,
}));

const notInHermes = 'Hermes, the engine on phones, lacks this.';

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'generated', 'state', 'test-results', '.expo']),
  expo,
  { files: ['*.js', '**/*.mjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // The compiler checks imports, and these rules would parse all of node_modules to do it again.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    plugins: { typed: typescript.plugin },
    rules: {
      'typed/explicit-function-return-type': ['error', { allowExpressions: true }],
      'typed/no-explicit-any': 'error',
      'typed/consistent-type-imports': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', allowTypeImports: true, message: 'Import each icon by its path.' },
        { name: 'date-fns', message: 'Import each function by its path.' },
        { name: 'opening_hours', message: 'LGPL and large: for the dataset build only.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'crypto', property: 'randomUUID' },
          { object: 'Iterator' },
          ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter', 'Locale'].map((property) => ({
            object: 'Intl',
            property,
          })),
        ].map((entry) => ({ ...entry, message: notInHermes })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: `The regex flag v: ${notInHermes}` },
        {
          selector:
            'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]' +
            '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.callee.object.name="Object"])',
          message: `An iterator helper: ${notInHermes}`,
        },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/search/**'],
    ignores: TESTS,
    rules: {
      'typed/no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?(react|expo)', message: 'The app, the server and the tools share this code.' },
          ],
        },
      ],
    },
  },
]);
