const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

// Each layer may import only the layers after it.
const LAYERS = ['features', 'providers', 'stores', 'services', 'domain']
const DEVELOPMENT_IMPORTS = ['**/dev/**', '**/test/**', '**/scripts/**']
const PLATFORM_IMPORTS = ['react', 'react-*', 'expo', 'expo-*', '@expo/*']

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [...DEVELOPMENT_IMPORTS, ...patterns] }] },
})

const getLayersAbove = (layer) => LAYERS.slice(0, LAYERS.indexOf(layer)).map((name) => `@/${name}/*`)

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist*/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts', 'app/**', 'src/**'], []),
  ...LAYERS.map((layer) => restrictImports([`src/${layer}/**`], getLayersAbove(layer))),
  restrictImports(['src/domain/**'], [...getLayersAbove('domain'), ...PLATFORM_IMPORTS]),
  restrictImports(['src/components/**', 'src/theme/**'], getLayersAbove('domain')),
  {
    files: ['app/**', 'src/**'],
    rules: { 'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'navigator', 'fetch'] },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Read the time from the Clock service.' },
        { object: 'Math', property: 'random', message: 'Use the random service.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Read the time from the Clock service.',
        },
        { selector: 'Literal[value="web"]', message: 'Hand browser behaviour in from dev/.' },
      ],
    },
  },
])
