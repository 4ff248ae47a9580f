import path from "node:path";

import { type Page, test as baseTest } from "@playwright/test";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../../screenshots");
/** Reanimated runs on JavaScript timers, so Playwright cannot detect the end of an animation. */
const ANIMATION_TIMEOUT_MS = 600;

const VIEWPORTS = {
  phone: { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  small: { width: 360, height: 640, insets: { top: 24, right: 0, bottom: 0, left: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  desktop: { width: 1280, height: 800, insets: { top: 0, right: 0, bottom: 0, left: 0 } },
};

export type ViewportName = keyof typeof VIEWPORTS;

export const PHONE_VIEWPORT_NAMES: ViewportName[] = ["phone", "small", "landscape"];

type Fixtures = {
  setViewport: (viewportName: ViewportName) => Promise<void>;
  /**
   * Saves the current screen in both portrait sizes, then in landscape if it rotates and in the
   * dark theme if it does not. `prepareState` runs before each image, to enter a transient state.
   */
  captureScreen: (name: string, prepareState?: () => Promise<unknown>) => Promise<void>;
};

export async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  return page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

export const test = baseTest.extend<Fixtures>({
  async page({ page }, runTest) {
    // A server at PREVIEW_URL would reload the page whenever a source file changes.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    await runTest(page);
  },

  async setViewport({ page, context }, runTest) {
    const session = await context.newCDPSession(page);
    async function setViewport(viewportName: ViewportName) {
      const { insets, ...size } = VIEWPORTS[viewportName];
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
      await page.setViewportSize(size);
    }

    await setViewport("phone");
    await runTest(setViewport);
  },

  async captureScreen({ page, setViewport }, runTest) {
    await runTest(async (name, prepareState) => {
      async function saveVariant(viewportName: ViewportName, suffix: string = viewportName) {
        await setViewport(viewportName);
        await prepareState?.();
        await saveScreenshot(page, `${name}.${suffix}`);
      }

      await saveVariant("phone");
      await saveVariant("small");
      const mode = await page.evaluate(() => window.simulatedPhone?.getState().orientationMode);
      if (mode === "portrait") {
        await page.emulateMedia({ colorScheme: "dark" });
        await saveVariant("phone", "dark");
        await page.emulateMedia({ colorScheme: "light" });
      } else {
        await saveVariant("landscape");
        await setViewport("phone");
      }
    });
  },
});
