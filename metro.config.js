module.exports = require('./scripts/support/createMetroConfig')(__dirname);
