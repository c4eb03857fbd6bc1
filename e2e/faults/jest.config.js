const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'node'),
  displayName: 'faults',
  rootDir: '../..',
  testMatch: ['<rootDir>/e2e/faults/*.faults.ts'],
  testTimeout: 240_000,
  maxWorkers: 2,
  verbose: true,
};
