import { fileURLToPath, URL } from 'node:url';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: fileURLToPath(new URL('../..', import.meta.url)),
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.test.tsx'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|@shopify/flash-list|standard-navigation|jest-expo|uuid)',
  ],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
});

export default {
  projects: ['ios', 'android'].map(project),
  globalSetup: './start-server.js',
  transform: {},
  testTimeout: 180_000,
  maxWorkers: 2,
};
