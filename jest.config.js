import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// Packages that reach a phone as ES modules or JSX, which jest cannot load as they are.
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'htmlparser2',
  'dom(elementtype|handler|utils|-serializer)',
  'entities',
];

const SCRIPTS = '\\.[jt]sx?$';

/** The preset's Babel set-up, and a plugin for `import()`, which Expo leaves to its bundler. */
function transformFor(platform) {
  const [babelJest, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  return {
    [SCRIPTS]: [
      './test/frontend/support/compileOnce.cjs',
      { babelJest, ...options, plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  };
}

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/frontend'],
  testEnvironment: './test/frontend/support/serverEnvironment.mjs',
  setupFilesAfterEnv: ['./test/frontend/support/nativeModules.js'],
  transform: transformFor(platform),
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, '/babel-preset'],
  // React Native's networking is native code, so requests go through Node's.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
});

export default {
  projects: [project('ios'), project('android')],
  // In one process, the second platform reuses what the first has compiled.
  maxWorkers: 1,
  testTimeout: 600_000,
};
