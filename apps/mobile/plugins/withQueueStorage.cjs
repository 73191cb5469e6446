const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

// Android gives AsyncStorage 6 MB unless told otherwise, which a large academy's cache would fill.
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== KEY),
      { type: "property", key: KEY, value: "256" },
    ];
    return gradle;
  });
