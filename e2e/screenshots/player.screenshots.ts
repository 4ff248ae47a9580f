import { getVideo, openVideo, pressButton, waitForFrame } from "../support/app";
import { fillField, LONG_NAME, openLongClass, scrollToText, waitForText } from "./support/actions";
import { PHONE_VIEWPORT_NAMES, saveScreenshot, test } from "./support/test";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
});

test("Player and marker list", async ({ page, captureScreen }) => {
  await openVideo(page, /^\w+day jazz/);
  await captureScreen("player/start");
  await pressButton(page, "Next marker");
  await pressButton(page, "Next marker");
  await captureScreen("player/marker");
  await pressButton(page, "Collapse note");
  await captureScreen("player/collapsed-note");
  await pressButton(page, "10 markers");
  await captureScreen("player/list");
  await captureScreen("player/list-undo", () => pressButton(page, "Delete marker 3"));
});

test("playback", async ({ page, setViewport, captureScreen }) => {
  await openVideo(page, /^Street showcase/);
  await setViewport("landscape");
  await pressButton(page, "Play");
  await page.getByRole("button", { name: "Show controls" }).waitFor();
  await saveScreenshot(page, "player/controls-hidden.landscape");
  await page.getByRole("button", { name: "Watch again" }).waitFor();
  await captureScreen("player/ended");
  await getVideo(page).dispatchEvent("error");
  await waitForText(page, "This video won’t play");
  await captureScreen("player/playback-failed");
});

test("review tools", async ({ page, setViewport }) => {
  await openVideo(page, /^Grade 5 ballet/);
  for (const name of ["Next marker", "Next marker", "Lead-in", "Mirror", "Loop"]) {
    await pressButton(page, name);
  }
  for (const viewportName of PHONE_VIEWPORT_NAMES) {
    await setViewport(viewportName);
    await saveScreenshot(page, `player/loop.${viewportName}`);
    if (viewportName !== "phone") await pressButton(page, "Review tools");
    await pressButton(page, "Speed");
    await saveScreenshot(page, `player/speed.${viewportName}`);
    await page.getByRole("radio", { name: "0.25×" }).click();
    if (viewportName === "landscape") await pressButton(page, "Sound");
    await saveScreenshot(page, `player/volume.${viewportName}`);
  }
});

test("marker editor", async ({ page, captureScreen }) => {
  await openVideo(page, /^Grade 5 ballet/);
  await pressButton(page, "Next marker");
  await pressButton(page, "Edit marker 1");
  await captureScreen("editor/marker");
  await fillField(page, "Time", "5:00");
  await pressButton(page, "Save");
  await captureScreen("editor/time-error");
  await pressButton(page, "Add student");
  await captureScreen("editor/new-student", () => scrollToText(page, "For"));
  await pressButton(page, "Cancel");
  await captureScreen("editor/discard");
});

test("portrait video and drawing", async ({ page, captureScreen }) => {
  await openVideo(page, /^Priya’s festival solo/);
  await pressButton(page, "Next marker");
  await captureScreen("player/portrait-video");
  await pressButton(page, "Draw");
  await waitForText(page, "Draw with one finger");
  await waitForFrame(page);
  await page.mouse.move(150, 300);
  await page.mouse.down();
  await page.mouse.move(250, 400, { steps: 8 });
  await page.mouse.up();
  await captureScreen("drawing/portrait-video");
  await pressButton(page, "Cancel");
  await captureScreen("drawing/discard");
  await pressButton(page, "Discard");
  await pressButton(page, "Back");
  await openVideo(page, /^Grade 5 ballet/);
  for (const name of ["Next marker", "Next marker", "Draw", "Angle"]) {
    await pressButton(page, name);
  }
  await captureScreen("drawing/angle");
});

test("600 markers and long text", async ({ page, captureScreen }) => {
  await openLongClass(page);
  await pressButton(page, "Next marker");
  await captureScreen("player/long-class");
  await pressButton(page, "Edit marker 1");
  await captureScreen("editor/long-note");
  await pressButton(page, "Cancel");
  await captureScreen("player/scrubbing", async () => {
    const timeline = page.getByRole("slider", { name: "Timeline" });
    await page.mouse.up();
    await timeline.hover({ position: { x: 100, y: 35 } });
    await page.mouse.down();
    for (const x of [150, 300]) await timeline.hover({ position: { x, y: 35 } });
  });
  await page.mouse.up();
  await pressButton(page, "600 markers");
  await captureScreen("player/long-list");
  await pressButton(page, `${LONG_NAME} 60`);
  await captureScreen("player/long-list-filtered");
  await pressButton(page, "Close");
  await captureScreen("player/long-class-filtered");
});
