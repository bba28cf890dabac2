const { withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's total size on Android, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: String(megabytes) },
    ];
    return mod;
  });
};
