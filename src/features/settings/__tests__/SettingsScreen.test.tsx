import { fireEvent, screen } from "@testing-library/react-native";

import { DEFAULT_SETTINGS } from "@/domain/settings";
import { darkColors } from "@/theme/palette";
import { performAccessibilityAction } from "@test/drivers/accessibilityAction";
import { createFakeServices } from "@test/fakes/fakeServices";
import { advanceTime } from "@test/harness/renderApp";
import { silenceWarnings } from "@test/support/silenceWarnings";

import { renderSettings } from "./settingsDriver";

async function pressControl(role: "switch" | "radio", name: string) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

describe("SettingsScreen", () => {
  it.each([
    ["switch", "Wake phrase", { wakeEnabled: false }],
    ["switch", "Grid", { gridOn: true }],
    ["switch", "Torch blink", { torchBlinkEnabled: true }],
    ["radio", "4K", { resolution: "2160p" }],
    ["radio", "15 s", { skipSec: 15 }],
    ["radio", "Light", { theme: "light" }],
  ] as const)("stores a press on the %s %s as %j", async (role, name, expectedChanges) => {
    const { database } = await renderSettings();

    await pressControl(role, name);

    expect(await database.settings.load()).toEqual({ ...DEFAULT_SETTINGS, ...expectedChanges });
  });

  it.each([
    ["Sensitivity", { sensitivity: 6 }, "6"],
    ["Mic gain", { micGain: 1.1 }, "1.1×"],
    ["Note capture window", { noteWindowSec: 7 }, "7 s"],
    ["Lead-in", { leadInSec: 4 }, "4 s"],
  ])("stores one step of the slider %s as %j", async (name, expectedChanges, expectedText) => {
    const { database } = await renderSettings();

    await performAccessibilityAction(name, "increment");

    expect(await database.settings.load()).toEqual({ ...DEFAULT_SETTINGS, ...expectedChanges });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows a changed setting after a relaunch", async () => {
    const { relaunchApp } = await renderSettings();
    await pressControl("switch", "Grid");

    await relaunchApp();

    expect(screen.getByRole("switch", { name: "Grid" })).toBeChecked();
  });

  it("applies the selected theme immediately", async () => {
    await renderSettings();

    await pressControl("radio", "Dark");

    expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
      color: darkColors.heading,
    });
  });

  it("offers only the resolutions that the camera supports", async () => {
    const services = await createFakeServices();
    jest
      .spyOn(services.camera, "getCapabilities")
      .mockResolvedValue({ maxZoomFactor: 4, resolutions: ["720p", "1080p"] });

    await renderSettings({ services, settings: { resolution: "2160p" } });

    expect(screen.queryByRole("radio", { name: "4K" })).not.toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "1080p" })).toBeChecked();
  });

  it("reverts a control and shows an error when the write fails", async () => {
    const { services } = await renderSettings();
    silenceWarnings();
    await services.sqlConnection.execute("PRAGMA query_only = ON", []);

    await pressControl("switch", "Grid");

    expect(screen.getByText("Couldn’t save that change. Try again.")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Grid" })).not.toBeChecked();
  });

  it("shows the app version", async () => {
    const services = await createFakeServices();
    services.device.appVersion = "2.3.4";

    await renderSettings({ services });

    expect(screen.getByText("Version 2.3.4")).toBeOnTheScreen();
  });
});
