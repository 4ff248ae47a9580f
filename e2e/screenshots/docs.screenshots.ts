import path from "node:path";

import type { Page } from "@playwright/test";

import { openVideo, pressButton, simulateSpeech, waitForFrame } from "../support/app";
import { startRecording, waitForText } from "./support/actions";
import { saveScreenshot, test } from "./support/test";

const IMAGE_DIRECTORY = path.join(__dirname, "../../docs/images");
/** Quantizing each color channel to 64 levels reduces the PNG size by about a third. */
const CHANNEL_LEVELS = Array.from({ length: 64 }, (_, index) => index / 63).join(" ");

/** Saves `images` side by side, with rounded corners, on a transparent background. */
async function saveImageRow(page: Page, fileName: string, images: Buffer[]) {
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString("base64")}">`,
  );
  await page.goto("about:blank");
  await page.setContent(`
    <style>
      main { display: flex; gap: 24px; width: max-content; }
      img { border: 1px solid #71717a; border-radius: 40px; filter: url(#quantize); }
    </style>
    <svg height="0">
      <filter id="quantize" color-interpolation-filters="sRGB">
        <feComponentTransfer>
          <feFuncR type="discrete" tableValues="${CHANNEL_LEVELS}" />
          <feFuncG type="discrete" tableValues="${CHANNEL_LEVELS}" />
          <feFuncB type="discrete" tableValues="${CHANNEL_LEVELS}" />
        </feComponentTransfer>
      </filter>
    </svg>
    <main>${imageTags.join("")}</main>`);
  await page
    .getByRole("main")
    .screenshot({ path: path.join(IMAGE_DIRECTORY, fileName), omitBackground: true });
}

test("images for the README", async ({ page, setViewport }) => {
  await page.goto("/");
  await waitForText(page, "Grade 5 ballet");
  const library = await saveScreenshot(page, "docs/library");

  await openVideo(page, /^\w+day jazz/);
  await pressButton(page, "Next marker");
  await pressButton(page, "Next marker");
  await waitForFrame(page);
  await setViewport("landscape");
  const landscapePlayer = await saveScreenshot(page, "docs/player-landscape");
  await setViewport("phone");
  const player = await saveScreenshot(page, "docs/player");
  await pressButton(page, "Share");
  const shareSheet = await saveScreenshot(page, "docs/share");

  for (const name of ["Close", "Back", "Record"]) await pressButton(page, name);
  await startRecording(page);
  await simulateSpeech(page, "drop a pin, Priya, lift through the chest");
  const recorder = await saveScreenshot(page, "docs/recorder");

  await saveImageRow(page, "overview.png", [library, recorder, player, shareSheet]);
  await saveImageRow(page, "landscape.png", [landscapePlayer]);
});

test("simulator page", async ({ page, setViewport }) => {
  await setViewport("desktop");
  await page.goto("/");
  const app = page.frameLocator("iframe");
  await app.getByText("Grade 5 ballet").waitFor();
  await saveScreenshot(page, "docs/simulator");
  for (const name of [/^Grade 5 ballet/, "Share", "Copy as text"]) await pressButton(app, name);
  await pressButton(page, "Rotate");
  await saveScreenshot(page, "docs/simulator-landscape");
});
