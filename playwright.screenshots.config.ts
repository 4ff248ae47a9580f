import { defineConfig } from "@playwright/test";

import e2eConfig from "./playwright.config";

const environment: NodeJS.Dict<string> = process.env;
/** The URL of a running `npm run dev`. Without it, Playwright starts its own server. */
const previewUrl = environment.PREVIEW_URL;

export default defineConfig({
  ...e2eConfig,
  testDir: "e2e/screenshots",
  testMatch: "*.screenshots.ts",
  timeout: 300_000,
  use: {
    ...e2eConfig.use,
    baseURL: previewUrl ?? e2eConfig.use?.baseURL,
    permissions: ["clipboard-write"],
  },
  webServer: previewUrl === undefined ? e2eConfig.webServer : undefined,
});
