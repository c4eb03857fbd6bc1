// A worker thread does not inherit its parent's TypeScript loader.
require('tsx/cjs');

module.exports = require(require('piscina').workerData.modulePath);
