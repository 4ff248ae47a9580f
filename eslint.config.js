const fs = require("node:fs");

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const CORE_LAYERS = ["services", "domain", "lib"];
const UI_LAYERS = ["components", "theme", "i18n"];
const DATA_LAYERS = ["database", "media", ...CORE_LAYERS];

/** The other directories of src/ that each directory may import from. */
const ALLOWED_IMPORTS = {
  app: ["navigation", "features", "store", ...UI_LAYERS, ...DATA_LAYERS],
  navigation: ["features", "store", ...UI_LAYERS, ...CORE_LAYERS],
  features: ["store", ...UI_LAYERS, ...DATA_LAYERS],
  store: DATA_LAYERS,
  platform: ["media", ...CORE_LAYERS],
  database: CORE_LAYERS,
  media: ["theme/palette.ts", ...CORE_LAYERS],
  components: ["theme", "i18n", ...CORE_LAYERS],
  theme: ["domain"],
  i18n: ["lib"],
  services: ["domain", "lib"],
  domain: ["lib"],
  lib: [],
};

const importZones = [
  { target: ["./src", "./index.ts"], from: "./dev" },
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: "./src",
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
  })),
  ...fs.readdirSync(`${__dirname}/src/features`).map((feature) => ({
    target: `./src/features/${feature}`,
    from: "./src/features",
    except: [`./${feature}`],
  })),
  { target: ["./src", "./dev", "./index.ts"], from: "./test" },
];

const restrictedImports = [
  { name: "@hugeicons/core-free-icons", message: "The root adds 7.7 MB; import one icon's path." },
  { name: "@expo-google-fonts/poppins", message: "The root adds 18 fonts; import one weight." },
  {
    name: "expo-media-library",
    importNames: ["createAssetAsync", "saveToLibraryAsync"],
    message: "This function throws at run time; use Asset.create.",
  },
  { name: "expo/fetch", message: "The app makes no network request." },
  { name: "react-native", importNames: ["Alert"], message: "Use ConfirmSheet." },
];

const deviceModules = {
  group: [
    "expo-*",
    "!expo-font",
    "!expo-image",
    "!expo-status-bar",
    "!expo-video",
    "@modules/*",
    "@react-native-async-storage/*",
    "@shopify/react-native-skia",
  ],
  allowTypeImports: true,
  message: "Only src/platform imports device modules; use a service.",
};

const restrictedSyntax = [
  { selector: "Identifier[name='__DEV__']", message: "Pass a service from dev/index.ts instead." },
  { selector: "TSAsExpression > TSAsExpression", message: "A double cast hides a type error." },
];

const themeLiterals = [
  {
    selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]",
    message: "Use a color from src/theme.",
  },
  {
    selector: "Property[key.name='fontSize'] > Literal",
    message: "Use a text variant from src/theme.",
  },
];

const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**", "benchmarks/**"];

module.exports = defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "dist-native/", "android/", "ios/", "test-results/"]),
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@{,assets,modules,test}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
        },
      ],
      curly: ["error", "multi-line"],
      "no-empty": "error",
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{js,cjs}"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
      // TypeScript reports the same errors without parsing each dependency again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.d.ts"],
    rules: {
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
    },
  },
  {
    files: ["{src,dev}/**/*.{ts,tsx}", "index.ts"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-restricted-imports": ["error", { paths: restrictedImports }],
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-restricted-syntax": ["error", ...restrictedSyntax],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["src/platform/**", ...TEST_FILES],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { paths: restrictedImports, patterns: [deviceModules] },
      ],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["src/theme/**", ...TEST_FILES],
    rules: { "no-restricted-syntax": ["error", ...restrictedSyntax, ...themeLiterals] },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    // The app sends nothing, and iOS has no network permission that could enforce this.
    rules: {
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket", "EventSource"],
    },
  },
  {
    files: ["src/media/{overlay,report}/**"],
    // Skia is imported as types only, so its enum members are numbers that TypeScript checks.
    rules: { "@typescript-eslint/no-unsafe-enum-assignment": "off" },
  },
  {
    files: ["src/platform/**"],
    // `async` turns a synchronous native exception into a rejection.
    rules: { "@typescript-eslint/require-await": "off" },
  },
  {
    files: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      // Jest's asymmetric matchers have the type `any`.
      "@typescript-eslint/no-unsafe-assignment": "off",
      // A fake implements an asynchronous interface with synchronous code.
      "@typescript-eslint/require-await": "off",
    },
  },
);
