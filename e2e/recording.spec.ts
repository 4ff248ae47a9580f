import { expect, type Page } from "@playwright/test";

import { formatTimecode } from "@/domain/timecode";

import {
  EMPTY_LIBRARY_URL,
  getPositionMs,
  getVideo,
  openVideo,
  pressButton,
  simulateSpeech,
  waitForFrame,
} from "./support/app";
import { test } from "./support/test";

const RECORDING_ROW = /^\w+day class/;

async function getRecordedSeconds(page: Page) {
  const label = await page.getByLabel(/^Recording time/).getAttribute("aria-label");
  return Number(label?.slice(-2));
}

async function recordForSeconds(page: Page, durationSec: number) {
  const endSec = (await getRecordedSeconds(page)) + durationSec;
  await expect.poll(() => getRecordedSeconds(page)).toBeGreaterThan(endSec);
}

async function startRecording(page: Page) {
  await page.goto(EMPTY_LIBRARY_URL);
  await pressButton(page, "Record");
  await expect(page.getByText("Voice ready")).toBeVisible();
  await pressButton(page, "Start recording");
  await recordForSeconds(page, 1);
}

/** Presses Next, waits for the frame at the time in the notes panel, and returns its pixels. */
async function seekToNextMarker(page: Page, expectedCounter: string) {
  await pressButton(page, "Next marker");
  const notesPanel = page.getByTestId("notes-panel");
  await expect(notesPanel).toContainText(expectedCounter);
  await waitForFrame(page);
  await expect(notesPanel).toContainText(formatTimecode((await getPositionMs(page)) ?? NaN));

  return getVideo(page).evaluate((video: HTMLVideoElement) => {
    const canvas = document.createElement("canvas");
    canvas.getContext("2d")?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL();
  });
}

test("a recording marked by voice and tap plays and seeks to its markers after a reload", async ({
  page,
}) => {
  await startRecording(page);
  await simulateSpeech(page, "drop a pin, knees soft on landing");
  await recordForSeconds(page, 1);
  await pressButton(page, "Add marker");
  await recordForSeconds(page, 2);
  await pressButton(page, "Stop recording");
  await expect(page.getByRole("button", { name: "2 markers", exact: true })).toBeVisible();

  await page.reload();
  await openVideo(page, RECORDING_ROW);

  const firstFrame = await seekToNextMarker(page, "1 of 2");
  await expect(page.getByTestId("notes-panel")).toContainText(/knees soft on landing/i);
  const secondFrame = await seekToNextMarker(page, "2 of 2");
  expect(secondFrame).not.toBe(firstFrame);

  await pressButton(page, "Play");
  await expect(getVideo(page)).toHaveJSProperty("ended", true);
});

test("a call ends a recording, and Player says why", async ({ page }) => {
  await startRecording(page);

  await page.evaluate(() => window.simulator.interruptRecording());

  await waitForFrame(page);
  await expect(page.getByText(/\bcall\b/)).toBeVisible();
});

test("a reload during a recording keeps the video and its note", async ({ page }) => {
  await startRecording(page);
  await simulateSpeech(page, "clip note, left arm late");
  await recordForSeconds(page, 4);

  await page.reload();
  await openVideo(page, RECORDING_ROW);
  await pressButton(page, "Next marker");

  await expect(page.getByTestId("notes-panel")).toContainText(/left arm late/i);
});
