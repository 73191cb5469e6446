const SHIPPED_AS_SOURCE = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "@gorhom",
  "@sentry",
  "@shopify",
  "@reduxjs",
  "react-redux",
  "immer",
  "uniwind",
  "standard-navigation",
  "d3-",
  "internmap",
  "mediabunny",
];

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ["<rootDir>/test/phone/**/*.test.ts?(x)"],
    roots: ["<rootDir>/test/phone"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/phone/support/libraryMocks.ts"],
    // d3 ships .mjs files, which the preset's transform pattern omits.
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${SHIPPED_AS_SOURCE.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  })),
};
