// These ship only as ES modules or untranspiled source.
const TO_TRANSFORM = [
  '(@|.*-)?(react-native|expo)',
  'nativewind',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  '@nkzw',
  'superjson',
  'copy-anything',
  'is-what',
  'uuid',
  'make-plural',
];

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/native/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/native/support/nativeModules.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TO_TRANSFORM.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
      // Jest loads the environment under a require hook, where Babel would be made to transform its own presets.
      '/(support/environment|react-native-env)\\.js$',
    ],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 180_000, maxWorkers: 2 };
