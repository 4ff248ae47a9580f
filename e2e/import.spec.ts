import { expect } from "@playwright/test";

import {
  EMPTY_LIBRARY_URL,
  getPositionMs,
  openVideo,
  pressButton,
  waitForFrame,
} from "./support/app";
import { DEMO_CLIP_PATH, openFileChooser } from "./support/fileChooser";
import { test } from "./support/test";

test("an imported video keeps a typed note at its time after a reload", async ({ page }) => {
  await page.goto(EMPTY_LIBRARY_URL);
  const fileChooser = await openFileChooser(page, "Import");
  await fileChooser.setFiles(DEMO_CLIP_PATH);
  await waitForFrame(page);
  await pressButton(page, /forward 5/i);
  await pressButton(page, "Add marker");
  await page.getByRole("textbox", { name: "Note" }).fill("Close the gap");
  await pressButton(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.reload();
  await openVideo(page, /1 marker/);
  await pressButton(page, "Next marker");

  await expect(page.getByTestId("notes-panel")).toContainText("Close the gap");
  await expect.poll(() => getPositionMs(page)).toBe(5000);
});
