const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These directories hold no bundled module, and the server's virtual environment is slow to crawl.
config.resolver.blockList.push(/^(?:server|e2e|coverage|dist|screenshots|test-results)(?:[\\/]|$)/);

module.exports = config;
