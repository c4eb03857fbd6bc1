// A worker thread does not inherit its parent's TypeScript loader.
require('tsx/cjs');

module.exports = require('./classifyMessage.ts').classifyMessage;
