const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// From Android 11, Sentry's native SDK sends "app not responding" reports even with `enableNativeCrashHandling: false`,
// and they skip `beforeSend`. Only the manifest can turn them off.
module.exports = function withoutAnrReports(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, "io.sentry.anr.enable", "false");
    return manifestConfig;
  });
};
