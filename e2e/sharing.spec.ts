import { expect, type Page } from "@playwright/test";

import {
  EMPTY_LIBRARY_URL,
  getPositionMs,
  getStrokePaths,
  openVideo,
  pressButton,
  waitForFrame,
} from "./support/app";
import { openSharedFile, readSharedFile } from "./support/sharedFile";
import { test } from "./support/test";

const MARKER_COUNT = 5;

/** Steps through the open video and returns what Player shows at each marker. */
async function readMarkers(page: Page) {
  const notesPanel = page.getByTestId("notes-panel");
  const markers = [];
  for (let number = 1; number <= MARKER_COUNT; number += 1) {
    await pressButton(page, "Next marker");
    await expect(notesPanel).toContainText(`${number} of ${MARKER_COUNT}`);
    await waitForFrame(page);
    markers.push({
      positionMs: await getPositionMs(page),
      panelText: await notesPanel.textContent(),
      strokePaths: await getStrokePaths(page),
    });
  }
  return markers;
}

async function selectShareOption(page: Page, rowTitle: string) {
  await pressButton(page, "Share");
  await pressButton(page, rowTitle);
}

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await openVideo(page, /^Grade 5 ballet/);
});

test("a package gives a fresh install the same times, notes and drawings", async ({ page }) => {
  const expectedMarkers = await readMarkers(page);
  await selectShareOption(page, "Send to app user");
  const packageFile = await readSharedFile(page);

  await page.goto(EMPTY_LIBRARY_URL);
  await expect(page.getByText("No videos yet")).toBeVisible();
  await openSharedFile(page, packageFile);
  await waitForFrame(page);

  expect(expectedMarkers[1]?.strokePaths).toHaveLength(1);
  expect(await readMarkers(page)).toEqual(expectedMarkers);
});

test("a failed burn-in export shares a video after Retry", async ({ page }) => {
  await page.evaluate(() => window.simulator.failNextExport());
  await selectShareOption(page, "Burn-in export");

  await pressButton(page, "Retry");

  expect((await readSharedFile(page)).name).toMatch(/^Grade 5 ballet.*\.mp4$/);
});

test("the class report is shared as a PDF", async ({ page }) => {
  await selectShareOption(page, "Class report");

  const { bytes } = await readSharedFile(page);

  expect(new TextDecoder().decode(bytes.subarray(0, 5))).toBe("%PDF-");
});
