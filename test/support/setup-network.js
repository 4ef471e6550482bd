const { network } = require('./network');

module.exports = async () => {
  process.env.EXPO_PUBLIC_API_URL = await network.open();
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
};
