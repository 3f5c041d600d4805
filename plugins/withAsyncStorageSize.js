const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_SIZE_MB = '200';

/** Raises Android's AsyncStorage limit, whose default of 6 MB a large account's cache exceeds. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, gradleConfig => {
    gradleConfig.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        gradleConfig.modResults,
        'AsyncStorage_db_size_in_MB',
        DATABASE_SIZE_MB,
      );
    return gradleConfig;
  });
};
