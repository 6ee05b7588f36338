module.exports = {
  rootDir: '../../..',
  roots: ['<rootDir>/apps/mobile-e2e/bundle'],
  testEnvironment: 'node',
  testTimeout: 900_000,
};
