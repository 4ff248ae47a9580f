import path from "node:path";

import type { Page } from "@playwright/test";

export const DEMO_CLIP_PATH = path.join(__dirname, "../../dev/public/demo/street.mp4");

/** Presses the button named `buttonName` and returns the file chooser that it opens. */
export async function openFileChooser(page: Page, buttonName: string) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName, exact: true }).first().click();
  return fileChooser;
}
