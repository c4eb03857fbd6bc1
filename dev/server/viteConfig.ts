import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

// The `.web` extensions select libraries' own browser builds. The project has no such files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// React Native libraries publish JSX in .js files, and import exports that the web lacks.
const LIBRARY_OPTIONS = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
} as const;

/** Compiles the worklets of the modules that match `idPattern`, as babel.config.js does for the phone. */
function createWorkletsPlugin(idPattern: RegExp): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: idPattern,
        code: /react-native-(reanimated|gesture-handler)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          retainLines: true,
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

const projectWorkletsPlugin = createWorkletsPlugin(
  /^(?!.*node_modules).*\.tsx?$/,
);
// Without its worklets, the library's backdrop passes pointer events to the screen behind it.
const bottomSheetWorkletsPlugin = createWorkletsPlugin(
  /@gorhom\/bottom-sheet\/.*\.js$/,
);

export function createViteConfig(
  mode: 'development' | 'production',
  apiUrl: string,
): InlineConfig {
  return {
    mode,
    configFile: false,
    logLevel: 'error',
    root: path.join(PROJECT_DIRECTORY, 'dev'),
    cacheDir: path.join(PROJECT_DIRECTORY, '.data/cache/vite'),
    plugins: [projectWorkletsPlugin, bottomSheetWorkletsPlugin],
    define: {
      __DEV__: String(mode === 'development'),
      global: 'globalThis',
      'import.meta.env.API_URL': JSON.stringify(apiUrl),
    },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      entries: ['index.html'],
      rolldownOptions: {
        ...LIBRARY_OPTIONS,
        plugins: [bottomSheetWorkletsPlugin],
        resolve: { extensions: EXTENSIONS },
      },
    },
    build: { reportCompressedSize: false, rolldownOptions: LIBRARY_OPTIONS },
  };
}
