import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/findChromium";

// Differs from the port of `npm run dev`, so that both can run at once.
const PORT = 8093;

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/buildBundle.ts",
  // Recording encodes video in real time, so a second worker would starve it on two cores.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: process.env.CI !== undefined,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 60_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
  },
  webServer: {
    // The development server, because a production build omits React's warnings.
    command: `npm run dev -- --port ${PORT}`,
    // CI disables file watching and reloads; BROWSER keeps Expo from opening a tab.
    env: { CI: "1", BROWSER: "none" },
    url: `http://localhost:${PORT}/status`,
    timeout: 180_000,
  },
});
