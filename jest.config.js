const expoPreset = require('jest-expo/jest-preset')

const ES_MODULE_PACKAGES = ['phosphor-react-native', '@shopify', '@gorhom']

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: 'jest-expo',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    testMatch,
    testEnvironment: './test/setup/canvaskit-environment.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
      './test/setup/mock-native-libraries.ts',
      './test/setup/mock-layout.ts',
    ],
    setupFilesAfterEnv: ['./test/setup/register-native-styles.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/setup/empty-module.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(dev|modules|test)/(.*)$': '<rootDir>/$1/$2',
    },
    modulePathIgnorePatterns: ['<rootDir>/output'],
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(.pnpm|', `(.pnpm|${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  }
}

module.exports = {
  globalSetup: './test/setup/global-setup.js',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['**/*.test.{js,ts,tsx}']),
    createProject('android', ['<rootDir>/src/main.test.tsx']),
  ],
}
