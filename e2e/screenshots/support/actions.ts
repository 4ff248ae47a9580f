import { readFile } from "node:fs/promises";
import path from "node:path";

import { expect, type Page } from "@playwright/test";
import JSZip from "jszip";

import { pressButton, waitForFrame } from "../../support/app";
import { openSharedFile } from "../../support/sharedFile";

/** Ten frames of the jazz demo clip, spread over 90 minutes. */
const LONG_VIDEO_PATH = path.join(__dirname, "ninetyMinutes.mp4");

export const LONG_NAME = "Anastasia-Wilhelmina Featherstonehaugh";
export const LONG_NOTE =
  "Keep the supporting heel down through the whole plié, then let the arms arrive together. ";

const LONG_CLASS = {
  title: "Advanced contemporary intensive: full run of the second act with understudies",
  markers: Array.from({ length: 600 }, (_, index) => ({
    timeMs: 4500 + index * 9000,
    note: LONG_NOTE.repeat(index === 0 ? 22 : 1),
    students: [index % 10 === 0 ? LONG_NAME : `Dancer ${index % 20}`],
  })),
};

export async function waitForText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).last()).toBeVisible();
}

export async function scrollToText(page: Page, text: string) {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole("textbox", { name, exact: true }).fill(text);
}

/** Opens a package with a 90-minute video and a markers.json that has the given `fields`. */
export async function openPackage(page: Page, fields: object) {
  const bytes = await new JSZip()
    .file("markers.json", JSON.stringify({ format: 1, markers: [], ...fields }))
    .file("video.mp4", await readFile(LONG_VIDEO_PATH))
    .generateAsync({ type: "arraybuffer" });
  await openSharedFile(page, { name: "Class.floornote", bytes: new Uint8Array(bytes) });
}

/** Opens Player on 600 markers, with a title, a note and a name near their length limits. */
export async function openLongClass(page: Page) {
  await waitForText(page, "Grade 5 ballet");
  await openPackage(page, LONG_CLASS);
  await waitForFrame(page);
  await expect(page.getByText(/^Added to/)).toBeHidden();
}

export async function startRecording(page: Page) {
  await pressButton(page, "Start recording");
  await expect(page.getByLabel(/^Recording time, 00:0[2-9]/)).toBeVisible();
}
