import { openVideo, pressButton } from "../support/app";
import { LONG_NAME, LONG_NOTE, openLongClass, openPackage, waitForText } from "./support/actions";
import { test } from "./support/test";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await waitForText(page, "Grade 5 ballet");
});

test("Share sheet", async ({ page, captureScreen }) => {
  await openVideo(page, /^\w+day jazz/);
  await pressButton(page, "Share");
  await captureScreen("sharing/sheet");
  await pressButton(page, "Jonah 3");
  await captureScreen("sharing/student");
  await pressButton(page, "Close");
  await captureScreen("sharing/copied", async () => {
    await pressButton(page, "Share");
    await pressButton(page, "Copy as text");
    await page.getByRole("dialog").waitFor({ state: "hidden" });
  });
});

test("export", async ({ page, captureScreen }) => {
  await openVideo(page, /^Amara’s audition/);
  await page.evaluate(() => window.simulator.setFreeBytes(0));
  await pressButton(page, "Share");
  await pressButton(page, "Burn-in export");
  await waitForText(page, "Not enough space");
  await captureScreen("export/no-space");
  await page.evaluate(() => window.simulator.setFreeBytes(48e9));
  await page.evaluate(() => window.simulator.failNextExport());
  await page.evaluate(() => window.simulator.setStoragePaused(true));
  await pressButton(page, "Retry");
  await waitForText(page, /^[5-9]\d%$/);
  await captureScreen("export/progress");
  await page.evaluate(() => window.simulator.setStoragePaused(false));
  await waitForText(page, "The export didn’t finish");
  await captureScreen("export/failed");
  await page.evaluate(() => window.simulator.setPermission("gallery", "denied"));
  await pressButton(page, "Retry");
  await waitForText(page, "Your video is ready");
  await captureScreen("export/gallery-denied");
  await page.evaluate(() => window.simulator.setPermission("gallery", "granted"));
  await pressButton(page, "Save to gallery");
  await captureScreen("export/done");
});

test("sharing long text", async ({ page, captureScreen }) => {
  await openLongClass(page);
  await pressButton(page, "Next marker");
  await pressButton(page, "Edit marker 1");
  await pressButton(page, "Share this moment");
  await waitForText(page, "Share highlight");
  await captureScreen("sharing/moment");
  await pressButton(page, "Share highlight");
  await waitForText(page, "will be shortened");
  await captureScreen("export/long-caption");
  await pressButton(page, "Cancel");
  await pressButton(page, "Share");
  await pressButton(page, "Send to app user");
  await waitForText(page, "Ready to send");
  await captureScreen("export/package");
  await pressButton(page, "Done");
  await pressButton(page, "Share");
  await pressButton(page, `${LONG_NAME} 60`);
  await captureScreen("sharing/long-name");
  await pressButton(page, "Export subtitles or a spreadsheet");
  await waitForText(page, "SRT subtitles");
  await captureScreen("sharing/note-files");
});

test("receiving", async ({ page, captureScreen }) => {
  await openPackage(page, { format: 2 });
  await waitForText(page, "Not a valid shared recording");
  await captureScreen("receive/invalid");
  await pressButton(page, "Close");
  await page.evaluate(() => window.simulator.setFreeBytes(0));
  await openPackage(page, {
    title: "Tuesday jazz",
    markers: [
      { timeMs: 1000, note: LONG_NOTE.repeat(30), drawing: "invalid" },
      { timeMs: 6_000_000 },
    ],
  });
  await waitForText(page, "Not enough space");
  await captureScreen("receive/no-space");
  await page.evaluate(() => window.simulator.setFreeBytes(48e9));
  await pressButton(page, "Retry");
  await waitForText(page, "Shorten long text?");
  await captureScreen("receive/long-text");
  await page.evaluate(() => window.simulator.setStoragePaused(true));
  await pressButton(page, "Shorten and add");
  await captureScreen("receive/progress");
  await page.evaluate(() => window.simulator.setStoragePaused(false));
  await waitForText(page, "1 marker was left out");
  await captureScreen("receive/omissions");
});
