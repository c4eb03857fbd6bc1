import javascript from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const EXTENSIONS = ['.ts', '.tsx', '.js', '.json'];
const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

const NATIVE_ONLY_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@sayem314/react-native-keep-awake',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-share',
    'react-native-sound',
    'react-native-vision-camera',
  ],
  message: 'Only src/platform/native/ imports a native-only library.',
};

const TRANSPORT_LIBRARIES = {
  group: [
    '@react-native-async-storage/async-storage',
    'axios',
    'socket.io-client',
  ],
  message: 'Storage, HTTP and sockets are accessed through src/data/.',
};

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map(name => ({
  name,
  message: 'Import a single module: Metro does not tree-shake.',
  allowTypeImports: true,
}));

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }],
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', '.data', 'coverage', 'test-results']),
  javascript.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': EXTENSIONS,
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules', '\\.json$'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: EXTENSIONS }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'core', from: ['src', 'server', 'App.tsx'] },
            { target: ['src', 'App.tsx', 'index.js'], from: 'server' },
            { target: 'server', from: ['src', 'App.tsx'] },
            {
              target: ['core', 'src', 'server', 'App.tsx', 'index.js'],
              from: ['dev', 'e2e', 'scripts'],
            },
            {
              target: [
                'App.tsx',
                'src/*.*',
                'src/!(platform)/**',
                'src/platform/*.*',
                'dev/**/*.{ts,tsx}',
                'scripts',
              ],
              from: 'src/platform/native',
              message: 'Only the phone entries import the native adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**', 'dev/**'],
    ignores: ['src/platform/native/**', ...TEST_FILES],
    rules: restrictImports(NATIVE_ONLY_LIBRARIES),
  },
  {
    files: ['src/{screens,components,navigation}/**'],
    ignores: TEST_FILES,
    rules: restrictImports(NATIVE_ONLY_LIBRARIES, TRANSPORT_LIBRARIES),
  },
  {
    files: ['core/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(NATIVE_ONLY_LIBRARIES, TRANSPORT_LIBRARIES, {
        group: ['node:*', 'react', 'react-native'],
        message: 'core/ is pure TypeScript.',
      }),
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take a generator.' },
        { object: 'Date', property: 'now', message: 'Take a timestamp.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'core/ has no clock. Take a timestamp.',
        },
      ],
    },
  },
);
