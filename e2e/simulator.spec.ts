import { expect } from "@playwright/test";

import { EMPTY_LIBRARY_URL, pressButton } from "./support/app";
import { test } from "./support/test";

test.use({ viewport: { width: 1280, height: 720 } });

test("a phrase from the panel marks the recording in the phone frame", async ({ page }) => {
  await page.goto(EMPTY_LIBRARY_URL);
  const app = page.frameLocator("iframe");
  await pressButton(app, "Record");
  await pressButton(app, "Start recording");
  await expect(app.getByLabel(/^Recording time/)).toBeVisible();

  await pressButton(page, "Drop a pin, knees soft on landing");
  await expect(page.getByText("Speaking…")).toBeHidden();
  await pressButton(app, "Stop recording");
  await pressButton(app, "1 marker");

  await expect(app.getByTestId("marker-list")).toContainText(/knees soft on landing/i);
});

test("a second tab takes over the library from the first", async ({ page, context }) => {
  await page.goto("/");
  await expect(page.frameLocator("iframe").getByText("Grade 5 ballet")).toBeVisible();

  const secondPage = await context.newPage();
  await secondPage.goto("/");

  await expect(secondPage.frameLocator("iframe").getByText("Grade 5 ballet")).toBeVisible();
  await expect(page.getByText("Floornote is open in another tab")).toBeVisible();
});
