// On Node 20, tsx does not carry its TypeScript loader into a worker.
require('tsx/cjs/api').register();
module.exports = require('./worker').runJob;
