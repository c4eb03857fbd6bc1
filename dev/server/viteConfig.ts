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

/** Compiles worklets as babel.config.js does for the phone. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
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
    plugins: [workletsPlugin],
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
        resolve: { extensions: EXTENSIONS },
      },
    },
    build: { reportCompressedSize: false, rolldownOptions: LIBRARY_OPTIONS },
  };
}
