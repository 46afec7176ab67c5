module.exports = {
  rootDir: '..',
  testMatch: ['<rootDir>/e2e/*.e2e.ts'],
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testTimeout: 180_000,
};
