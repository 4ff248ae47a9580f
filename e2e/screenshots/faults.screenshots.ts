import type { Page } from "@playwright/test";

import type { QueryFault } from "../../dev/simulator/phone";
import { EMPTY_LIBRARY_URL, openVideo, pressButton, waitForFrame } from "../support/app";
import { startRecording, waitForText } from "./support/actions";
import { test } from "./support/test";

const LIBRARY_PAGE_QUERY = '"status" <>';
const MARKER_LIST_QUERY = "group_concat";

async function setQueryFault(page: Page, sqlFragment: string, effect: QueryFault["effect"]) {
  await page.evaluate((fault) => window.simulator.setQueryFault(fault), { sqlFragment, effect });
}

test("Library loading", async ({ page, captureScreen }) => {
  await page.goto("/");
  await setQueryFault(page, LIBRARY_PAGE_QUERY, "pause");
  await waitForText(page, "Settings");
  await captureScreen("library/loading");
  await setQueryFault(page, LIBRARY_PAGE_QUERY, "fail");
  await waitForText(page, "Couldn’t load your library");
  await captureScreen("library/load-failed");
});

test("Player loading", async ({ page, captureScreen }) => {
  await page.goto("/");
  await setQueryFault(page, MARKER_LIST_QUERY, "pause");
  await page.getByText("Grade 5 ballet").click();
  await captureScreen("player/loading");
  await setQueryFault(page, MARKER_LIST_QUERY, "fail");
  await waitForText(page, "Couldn’t open this video");
  await captureScreen("player/load-failed");
});

test("drawing frame failure", async ({ page, captureScreen }) => {
  await page.goto("/");
  await openVideo(page, /^Grade 5 ballet/);
  await waitForFrame(page);
  await pressButton(page, "Draw");
  await waitForText(page, /^Draw on marker/);
  await waitForFrame(page);
  await captureScreen("drawing/empty");
  await page.locator("video").last().dispatchEvent("error");
  await waitForText(page, "Couldn’t show this frame");
  await captureScreen("drawing/load-failed");
});

test("recording failures", async ({ page, captureScreen }) => {
  await page.goto(EMPTY_LIBRARY_URL);
  await pressButton(page, "Record");
  await setQueryFault(page, 'insert into "videos"', "fail");
  await pressButton(page, "Start recording");
  await waitForText(page, "Nothing was recorded");
  await captureScreen("recorder/start-failed");
  await setQueryFault(page, 'update "videos"', "fail");
  await startRecording(page);
  await pressButton(page, "Stop recording");
  await waitForText(page, "Your class isn’t saved yet");
  await captureScreen("recorder/save-failed");
});
