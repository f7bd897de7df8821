const shared = {
  // Looking up a global through the sandbox makes per-pixel loops, such as PNG encoding, about 25 times slower.
  sandboxInjectedGlobals: ['Math'],
  modulePathIgnorePatterns: ['<rootDir>/(build|functions/lib|dev/functions/lib)/'],
};

const nodeTransform = {
  '\\.ts$': [
    'babel-jest',
    {
      configFile: false,
      presets: ['@babel/preset-typescript'],
      plugins: [
        '@babel/plugin-transform-dynamic-import',
        '@babel/plugin-transform-modules-commonjs',
      ],
    },
  ],
};

module.exports = {
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/{packages,functions,src,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/e2e/'],
      transform: nodeTransform,
    },
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      resolver: '<rootDir>/test/support/app-resolver.js',
      transform: {
        '^.+\\.(js|mjs|ts|tsx)$': [
          'babel-jest',
          { plugins: ['@babel/plugin-transform-dynamic-import'] },
        ],
      },
      transformIgnorePatterns: [
        'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify/flash-list|lucide-react-native))',
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/app-setup.js'],
    },
    {
      ...shared,
      displayName: 'e2e',
      testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
      transform: nodeTransform,
    },
  ],
};
