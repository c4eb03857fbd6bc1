const ESM_PACKAGES = [
  'content-disposition',
  'cookie',
  'd3-[a-z-]+',
  'internmap',
  'quick-lru',
  'stemmer',
];
const REACT_NATIVE_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  // Its build for React Native is ESM.
  'uuid',
];

function createIgnorePattern(transformedPackages) {
  return `/node_modules/(?!(.*/node_modules/)?(${transformedPackages.join('|')})/)`;
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/*.test.ts'],
      transform: {
        '\\.m?[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: [createIgnorePattern(ESM_PACKAGES)],
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      testMatch: ['**/__tests__/*.test.tsx'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        createIgnorePattern([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
      ],
    },
  ],
};
