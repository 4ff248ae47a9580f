const os = require("node:os");

const expoPreset = require("jest-expo/jest-preset");

// Packages that resolve to ES modules.
const esmPackages = [
  "@shopify/flash-list",
  "@reduxjs/toolkit",
  "immer",
  "react-redux",
  "srt-parser-2",
];
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace("(?!(", `(?!(${esmPackages.join("|")}|`),
);

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@(assets|modules|test)/(.*)$": "<rootDir>/$1/$2",
};

const SCRIPT_PATTERN = "\\.[jt]sx?$";

/** Extends the Babel transform of `preset`: Jest cannot evaluate `import()` in CommonJS. */
function createTransform(preset) {
  const [transformer, options] = preset.transform[SCRIPT_PATTERN];
  const plugins = ["@babel/plugin-transform-dynamic-import"];
  return { [SCRIPT_PATTERN]: [transformer, { ...options, plugins }] };
}

function createPlatformProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/{src,test}/**/*.test.tsx"],
    transform: createTransform(require(`jest-expo/${platform}/jest-preset`)),
    transformIgnorePatterns,
    moduleNameMapper,
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts", "<rootDir>/test/setupRendering.ts"],
  };
}

module.exports = {
  // With an empty cache, the first test of a worker also waits for Babel.
  testTimeout: 120_000,
  // The default of one less than the core count would leave a single worker on two cores.
  maxWorkers: Math.min(os.availableParallelism(), 6),
  // A worker retains memory from each test file that renders the app.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      displayName: "unit",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src,test,plugins}/**/*.test.ts"],
      transform: createTransform(expoPreset),
      transformIgnorePatterns,
      setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
      moduleNameMapper,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
