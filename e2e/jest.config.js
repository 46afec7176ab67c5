module.exports = {
  rootDir: '..',
  testMatch: ['<rootDir>/e2e/*.e2e.ts'],
  testEnvironment: 'node',
  testTimeout: 180_000,
};
