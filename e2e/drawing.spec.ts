import { expect, type Page } from "@playwright/test";

import type { Point } from "@/domain/videoViewport";

import {
  getPositionMs,
  getStrokePaths,
  getVideo,
  openVideo,
  pressButton,
  waitForFrame,
} from "./support/app";
import { test } from "./support/test";

const MARKER_TIME_MS = 3900;
const TOUCH_STEP_COUNT = 8;

// Viewport points on the picture. The two rays are perpendicular on screen.
const HIP = { x: 150, y: 340 };
const KNEE = { x: 200, y: 390 };
const ANKLE = { x: 150, y: 440 };

type Drag = { from: Point; to: Point };

/** Performs `drags` at the same time, each with its own finger. */
async function dragFingers(page: Page, ...drags: Drag[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    const progress = step / TOUCH_STEP_COUNT;
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: drags.map(({ from, to }, id) => ({
        id,
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

async function openFirstMarker(page: Page) {
  await page.goto("/");
  await openVideo(page, /^Street showcase/);
  await pressButton(page, "Next marker");
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openFirstMarker(page);
  await pressButton(page, "Draw");
  await expect(page.getByText("Draw with one finger, zoom with two")).toBeVisible();
  await waitForFrame(page);
});

test("an angle drawn on a marker's frame shows in Player after a reload", async ({ page }) => {
  await expect.poll(() => getPositionMs(page)).toBe(MARKER_TIME_MS);
  await pressButton(page, "Angle");
  await dragFingers(page, { from: HIP, to: KNEE });
  await dragFingers(page, { from: KNEE, to: ANKLE });
  await pressButton(page, "Save");
  await expect(page.getByText("Draw on marker 1")).toBeHidden();

  await openFirstMarker(page);

  await expect(page.getByText("90°")).toBeVisible();
});

test("a pinch zooms the frame and draws nothing", async ({ page }) => {
  await dragFingers(
    page,
    { from: HIP, to: { x: 100, y: 290 } },
    { from: KNEE, to: { x: 300, y: 490 } },
  );

  await expect.poll(async () => (await getVideo(page).boundingBox())?.width).toBeGreaterThan(600);
  expect(await getStrokePaths(page)).toEqual([]);
});
