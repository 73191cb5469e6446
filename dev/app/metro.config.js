const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

module.exports = withUniwindConfig(getDefaultConfig(__dirname), {
  cssEntryFile: "../../apps/mobile/theme/global.css",
  dtsFile: "../../apps/mobile/theme/uniwind-types.d.ts",
});
