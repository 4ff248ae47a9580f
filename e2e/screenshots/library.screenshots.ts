import { EMPTY_LIBRARY_URL, pressButton } from "../support/app";
import { DEMO_CLIP_PATH, openFileChooser } from "../support/fileChooser";
import { fillField, LONG_NAME, openLongClass, waitForText } from "./support/actions";
import { test } from "./support/test";

test("empty Library and import", async ({ page, captureScreen }) => {
  await page.goto(EMPTY_LIBRARY_URL);
  await waitForText(page, "No videos yet");
  await captureScreen("library/empty");
  await pressButton(page, "More options");
  await captureScreen("library/menu");
  const fileChooser = await openFileChooser(page, "Import from gallery");
  await captureScreen("library/import-progress");
  await fileChooser.setFiles(__filename);
  await waitForText(page, "Choose a video");
  await captureScreen("library/import-failed");
});

test("Library and search", async ({ page, captureScreen }) => {
  await page.goto("/");
  await waitForText(page, "Grade 5 ballet");
  await captureScreen("library/videos");
  await pressButton(page, "Priya");
  await captureScreen("library/student-notes");
  await pressButton(page, "All");
  await pressButton(page, "Search videos and notes");
  await captureScreen("library/search-prompt");
  await page.getByRole("searchbox").fill("knee");
  await captureScreen("library/search-results");
  await page.getByRole("searchbox").fill("tango");
  await captureScreen("library/search-no-results");
});

test("long text, rename and delete", async ({ page, captureScreen }) => {
  await page.goto("/");
  await openLongClass(page);
  await pressButton(page, "Back");
  await captureScreen("library/long-title");
  await pressButton(page, LONG_NAME);
  await captureScreen("library/long-notes");
  await pressButton(page, "All");
  await pressButton(page, /^Options for Advanced/);
  await captureScreen("library/video-menu");
  await pressButton(page, "Rename");
  await captureScreen("library/rename");
  await fillField(page, "Title", "");
  await pressButton(page, "Save");
  await captureScreen("library/rename-error");
  await fillField(page, "Title", "Second act");
  await pressButton(page, "Cancel");
  await captureScreen("library/rename-discard");
  await pressButton(page, "Discard");
  await pressButton(page, /^Options for Advanced/);
  await pressButton(page, "Delete");
  await waitForText(page, "Delete the only copy?");
  await captureScreen("library/delete-only-copy");
  await pressButton(page, "Cancel");
  await pressButton(page, "Options for Grade 5 ballet");
  await pressButton(page, "Delete");
  await waitForText(page, "Delete this video?");
  await captureScreen("library/delete");
});

test("unavailable videos", async ({ page, captureScreen }) => {
  async function captureRowAndPlayer(name: string, actionLabel: string) {
    await waitForText(page, actionLabel);
    await captureScreen(`library/${name}`);
    await pressButton(page, /^\w+day jazz/);
    await captureScreen(`player/${name}`);
  }

  await page.goto("/");
  await waitForText(page, "Grade 5 ballet");
  await page.evaluate(() => window.simulator.offloadGalleryAssets());
  await captureRowAndPlayer("in-icloud", "Download");
  await pressButton(page, "Back");
  await page.evaluate(() => window.simulator.setPermission("gallery", "denied"));
  await captureRowAndPlayer("gallery-denied", "Allow access");
  await pressButton(page, "Back");
  await page.evaluate(() => window.simulator.deleteGalleryAssets());
  await page.evaluate(() => window.simulator.setPermission("gallery", "granted"));
  await captureRowAndPlayer("missing", "Relink");
  await pressButton(page, "Share");
  await captureScreen("sharing/missing");
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await (await openFileChooser(page, "Relink")).setFiles(DEMO_CLIP_PATH);
  await waitForText(page, "Relink anyway");
  await captureScreen("library/relink-warning");
});

test("start-up failure", async ({ page, context, captureScreen }) => {
  await context.route("**/demo/*.mp4", (route) => route.abort());
  await page.goto("/");
  await waitForText(page, "Retry");
  await captureScreen("library/startup-failed");
});
