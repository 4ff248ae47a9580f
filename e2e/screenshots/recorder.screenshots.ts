import {
  EMPTY_LIBRARY_URL,
  openVideo,
  pressButton,
  simulateSpeech,
  waitForFrame,
} from "../support/app";
import { LONG_NOTE, startRecording, waitForText } from "./support/actions";
import { PHONE_VIEWPORT_NAMES, saveScreenshot, test } from "./support/test";

test.beforeEach(async ({ page }) => {
  await page.goto(EMPTY_LIBRARY_URL);
});

// A recording locks the orientation, so each viewport needs its own.
test("recording", async ({ page, setViewport }) => {
  for (const viewportName of PHONE_VIEWPORT_NAMES) {
    await pressButton(page, "Record");
    await setViewport(viewportName);
    await startRecording(page);
    await saveScreenshot(page, `recorder/recording.${viewportName}`);
    await pressButton(page, "Add marker");
    await saveScreenshot(page, `recorder/tap-marker.${viewportName}`);
    await simulateSpeech(page, `clip note ${LONG_NOTE}`);
    await saveScreenshot(page, `recorder/long-note.${viewportName}`);
    await page.evaluate(() => window.simulator.setStoragePaused(true));
    await pressButton(page, "Stop recording");
    await saveScreenshot(page, `recorder/saving.${viewportName}`);
    await page.evaluate(() => window.simulator.setStoragePaused(false));
    await pressButton(page, "Back");
  }
});

test("before recording", async ({ page, captureScreen }) => {
  await pressButton(page, "Record");
  await pressButton(page, "Grid");
  await waitForText(page, "Voice ready");
  await captureScreen("recorder/ready");
  await page.evaluate(() => window.simulator.setFreeBytes(400e6));
  await captureScreen("recorder/storage-low");
  await page.evaluate(() => window.simulator.setFreeBytes(80e6));
  await captureScreen("recorder/storage-full");
  await page.evaluate(() => window.simulator.setFreeBytes(48e9));
  for (const availability of ["unsupported", "languageMissing"] as const) {
    await pressButton(page, "Back");
    await page.evaluate((value) => window.simulator.setSpeechAvailability(value), availability);
    await pressButton(page, "Record");
    await waitForText(page, "Voice marking off");
    await captureScreen(`recorder/voice-${availability}`);
  }
});

test("camera unavailable", async ({ page, context, captureScreen }) => {
  await page.evaluate(() => window.simulator.setPermission("camera", "undetermined"));
  await pressButton(page, "Record");
  await captureScreen("recorder/permission-request");
  await page.evaluate(() => window.simulator.setPermission("camera", "denied"));
  await captureScreen("recorder/camera-denied");
  await context.route("**/demo/*.mp4", (route) => route.abort());
  await page.evaluate(() => window.simulator.setPermission("camera", "granted"));
  await waitForText(page, "The camera didn’t start");
  await captureScreen("recorder/camera-failed");
});

test("recording recovered at launch", async ({ page, captureScreen }) => {
  await pressButton(page, "Record");
  await startRecording(page);
  await simulateSpeech(page, `clip note ${LONG_NOTE}`);
  await page.reload();
  await waitForText(page, "1 marker");
  await captureScreen("library/recovered");
  await openVideo(page, /^\w+day class/);
  await captureScreen("player/recovered");
});

test("interrupted recording without microphone or gallery", async ({ page, captureScreen }) => {
  await page.evaluate(() => window.simulator.setPermission("microphone", "denied"));
  await page.evaluate(() => window.simulator.setPermission("gallery", "denied"));
  await pressButton(page, "Record");
  await waitForText(page, "Voice marking off");
  await captureScreen("recorder/microphone-denied");
  await startRecording(page);
  await captureScreen("recorder/recording-without-voice");
  await page.evaluate(() => window.simulator.interruptRecording());
  await waitForFrame(page);
  await captureScreen("player/stopped-by-call");
  await pressButton(page, "Dismiss");
  await captureScreen("player/not-in-gallery");
  await pressButton(page, "Dismiss");
  await captureScreen("player/no-markers");
  await pressButton(page, "No markers");
  await captureScreen("player/list-empty");
  await pressButton(page, "Close");
  await pressButton(page, "Share");
  await captureScreen("sharing/no-markers");
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await captureScreen("library/not-in-gallery");
});
