const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android gives AsyncStorage 6 MB, which the cache and the outbox share. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter((line) => line.key !== key), { type: 'property', key, value: '64' }];
    return mod;
  });
