import { expect, type FrameLocator, type Page } from "@playwright/test";

export const EMPTY_LIBRARY_URL = "/?library=empty";

export async function pressButton(root: Page | FrameLocator, name: string | RegExp) {
  await root.getByRole("button", { name, exact: true }).click();
}

export async function simulateSpeech(page: Page, phrase: string) {
  await page.evaluate((text) => window.simulator.simulateSpeech(text), phrase);
}

/** Returns the video of the frontmost screen. */
export function getVideo(page: Page) {
  return page.getByTestId("video-stage").last().locator("video");
}

/** Returns the position of the displayed frame, or null while the video loads or seeks. */
export function getPositionMs(page: Page) {
  return getVideo(page).evaluate((video: HTMLVideoElement) =>
    video.seeking || video.readyState < video.HAVE_CURRENT_DATA
      ? null
      : Math.round(video.currentTime * 1000),
  );
}

export async function waitForFrame(page: Page) {
  await expect.poll(() => getPositionMs(page)).not.toBeNull();
}

/** Opens Player from the Library row whose accessible name matches `name`. */
export async function openVideo(page: Page, name: RegExp) {
  await pressButton(page, name);
  await waitForFrame(page);
}

export function getStrokePaths(page: Page) {
  return page
    .getByTestId("video-stage")
    .last()
    .getByTestId("drawing-stroke")
    .evaluateAll((paths) => paths.map((path) => path.getAttribute("d")));
}
