import { EMPTY_LIBRARY_URL, pressButton, simulateSpeech } from "../support/app";
import { fillField, LONG_NAME, scrollToText } from "./support/actions";
import { test } from "./support/test";

test.beforeEach(async ({ page }) => {
  await page.goto(EMPTY_LIBRARY_URL);
  await page.getByRole("tab", { name: "Settings" }).click();
});

test("voice settings", async ({ page, captureScreen }) => {
  await captureScreen("settings/voice");
  await pressButton(page, "Start mic test");
  await captureScreen("settings/mic-test", () =>
    page.evaluate(() => void window.simulator.simulateSpeech("five six seven eight")),
  );
  await pressButton(page, "Stop mic test");
  await pressButton(page, "Start phrase test");
  await scrollToText(page, "Note capture window");
  await captureScreen("settings/phrase-test", () => simulateSpeech(page, "drop a pin"));
  await pressButton(page, "Stop phrase test");
  await page.evaluate(() => window.simulator.setPermission("microphone", "denied"));
  await pressButton(page, "Start mic test");
  await captureScreen("settings/microphone-denied");
});

test("other settings and students", async ({ page, captureScreen }) => {
  await captureScreen("settings/recording", () => scrollToText(page, "Recording"));
  await captureScreen("settings/no-students", () => scrollToText(page, "Students"));
  await captureScreen("settings/about", () => scrollToText(page, "About"));
  await pressButton(page, "Add student");
  await page.getByRole("textbox").press("Enter");
  await captureScreen("settings/student-error");
  await fillField(page, "Name", LONG_NAME);
  await page.getByRole("textbox").press("Enter");
  await captureScreen("settings/students", () => scrollToText(page, "Playback"));
  await pressButton(page, `Edit ${LONG_NAME}`);
  await captureScreen("settings/student-editor");
  await pressButton(page, "Remove");
  await captureScreen("settings/student-remove");
});
