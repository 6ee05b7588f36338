module.exports = {
  rootDir: '../../..',
  roots: ['<rootDir>/apps/mobile-e2e/prebuild'],
  testEnvironment: 'node',
  testTimeout: 300_000,
};
