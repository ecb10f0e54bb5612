const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises AsyncStorage's Android limit from 6 MB, which holds about 4,000 videos. */
module.exports = function withAsyncStorageSize(config, { sizeMB }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        modConfig.modResults,
        "AsyncStorage_db_size_in_MB",
        String(sizeMB),
      );
    return modConfig;
  });
};
