import "@test/mocks/device/registerMocks";

import { linking } from "@test/mocks/device/expoLinking";
import { describeOn, IS_IOS } from "@test/mocks/device/mockSupport";
import { system } from "@test/mocks/device/system";
import { denyPermissions, systemPermissions } from "@test/mocks/device/systemPermissions";

import { createPermissions } from "../permissions";

const permissions = createPermissions();

describe.each([
  ["camera", "camera"],
  ["microphone", "microphone"],
  ["gallery", IS_IOS ? "photos" : "storage"],
] as const)("%s", (name, systemPermission) => {
  beforeEach(() => {
    system.androidApiLevel = 29;
  });

  it("is undetermined on a new installation", async () => {
    expect(await permissions.getStatus(name)).toBe("undetermined");
  });

  it("is granted through one system prompt", async () => {
    expect(await permissions.request(name)).toBe("granted");
    expect(systemPermissions.prompts).toEqual([systemPermission]);
  });

  it("is not requested from the system again once it is granted", async () => {
    await permissions.request(name);

    await permissions.request(name);

    expect(systemPermissions.requestCount).toBe(1);
  });

  it("is denied only when the system shows no further prompt", async () => {
    systemPermissions.isPromptAccepted = false;

    const statuses = [await permissions.request(name), await permissions.request(name)];

    expect(statuses).toEqual([IS_IOS ? "denied" : "undetermined", "denied"]);
  });
});

describeOn("ios", () => {
  it("counts add-only gallery access as granted", async () => {
    denyPermissions("photos");
    systemPermissions.granted.add("photosAddOnly");

    expect(await permissions.getStatus("gallery")).toBe("granted");
  });
});

describeOn("android", () => {
  it("has gallery access without a prompt from API level 33", async () => {
    system.androidApiLevel = 33;

    expect(await permissions.getStatus("gallery")).toBe("granted");
  });
});

it("opens the app's page of the system settings", async () => {
  await permissions.openSystemSettings();

  expect(linking.areSettingsOpen).toBe(true);
});
