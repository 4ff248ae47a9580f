const expoPreset = require("jest-expo/jest-preset");

// Packages that resolve to ES modules under the "react-native" export condition.
// @gorhom/bottom-sheet is included because its worklets require the Babel transform.
const esmPackages = ["@gorhom", "@shopify/flash-list", "@reduxjs/toolkit", "immer", "react-redux"];
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace("(?!(", `(?!(${esmPackages.join("|")}|`),
);

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@(assets|modules|test)/(.*)$": "<rootDir>/$1/$2",
};

function createPlatformProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/{src,test}/**/*.test.tsx"],
    transformIgnorePatterns,
    moduleNameMapper,
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "unit",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src,test,plugins}/**/*.test.ts"],
      transform: { "\\.tsx?$": expoPreset.transform["\\.[jt]sx?$"] },
      moduleNameMapper,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
