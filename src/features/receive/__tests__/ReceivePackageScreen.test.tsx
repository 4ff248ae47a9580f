import { screen } from "@testing-library/react-native";

import {
  deliverFile,
  expectPlayer,
  listReceivedTitles,
  renderWithDelivery,
  suspendNextChecksum,
} from "@test/drivers/receive";
import { createFakeServices } from "@test/fakes/fakeServices";
import { createArchive, createMarkersJson, createPackage } from "@test/fixtures/packageFile";
import { pressButton, renderApp } from "@test/harness/renderApp";

// renderApp installs fake timers, and jszip needs real ones.
beforeEach(() => {
  jest.useRealTimers();
});

describe("a running import", () => {
  async function renderRunningImport() {
    const bytes = await createPackage();
    const app = await renderApp();
    const resumeChecksum = suspendNextChecksum(app.services);
    await deliverFile(app.services, bytes);
    await screen.findByText("80%");
    return { ...app, resumeChecksum };
  }

  it("shows the title, marker count and size", async () => {
    await renderRunningImport();

    expect(screen.getByText("Tuesday jazz")).toBeOnTheScreen();
    expect(screen.getByText(/^1 marker · \d/)).toBeOnTheScreen();
  });

  it("keeps the screen awake until it ends", async () => {
    const { services, resumeChecksum } = await renderRunningImport();
    expect(services.device.keepAwakeCount).toBe(1);

    await resumeChecksum();

    expect(services.device.keepAwakeCount).toBe(0);
  });

  it("leaves no row or file after Cancel", async () => {
    const { services, resumeChecksum } = await renderRunningImport();

    await pressButton("Cancel");
    await resumeChecksum();

    expect(screen.getByText("No videos yet")).toBeOnTheScreen();
    expect(services.fileStorage.listAppFiles()).toEqual([]);
  });
});

describe("an invalid package", () => {
  it.each([
    [/newer version of Floornote/, () => createPackage({ format: 2 })],
    [/no video in this file/, () => createArchive({ "markers.json": createMarkersJson() })],
    [/download is incomplete/, async () => (await createPackage()).subarray(0, 1000)],
  ])("is rejected with the cause %s", async (cause, createBytes) => {
    await renderWithDelivery(await createBytes());

    expect(await screen.findByText("Not a valid shared recording")).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
  });

  it("leaves no row or file after Close", async () => {
    const { services } = await renderWithDelivery(await createPackage({ format: 2 }));

    await pressButton("Close");

    expect(screen.getByText("No videos yet")).toBeOnTheScreen();
    expect(services.fileStorage.listAppFiles()).toEqual([]);
  });
});

describe("a package that is larger than the free space", () => {
  it("is imported by Retry after space has been freed", async () => {
    const services = await createFakeServices();
    services.incomingFiles.setLaunchFile(await createPackage());
    services.fileStorage.setFreeBytes(1000);
    await renderApp({ services });
    await screen.findByText("Not enough space");

    services.fileStorage.setFreeBytes(1e9);
    await pressButton("Retry");

    await expectPlayer("Tuesday jazz");
  });
});

describe("a package with an over-long note", () => {
  const markers = [{ timeMs: 0, note: "a".repeat(2001) }];

  it("is imported only after the truncation is confirmed", async () => {
    const { database } = await renderWithDelivery(await createPackage({ markers }));
    await screen.findByText(/^1 note is over 2,000 characters\./);
    expect(await listReceivedTitles(database)).toEqual([]);

    await pressButton("Shorten and add");

    await expectPlayer("Tuesday jazz");
  });

  it("leaves no row or file if the user declines", async () => {
    const { services } = await renderWithDelivery(await createPackage({ markers }));
    await screen.findByText("Shorten long text?");

    await pressButton("Cancel");

    expect(screen.getByText("No videos yet")).toBeOnTheScreen();
    expect(services.fileStorage.listAppFiles()).toEqual([]);
  });
});

describe("a package with parts that cannot be imported", () => {
  it("reports the markers past the end before it opens Player", async () => {
    const markers = [{ timeMs: 1000 }, { timeMs: 500_000 }, { timeMs: 600_000 }];

    await renderWithDelivery(await createPackage({ markers }));

    expect(await screen.findByText("2 markers were left out")).toBeOnTheScreen();
    expect(screen.getByText("Time is past the end of the video")).toBeOnTheScreen();
    await pressButton("Open recording");
    await expectPlayer("Tuesday jazz");
  });

  it("reports an invalid drawing", async () => {
    await renderWithDelivery(await createPackage({ markers: [{ timeMs: 1000, drawing: [{}] }] }));

    expect(await screen.findByText("1 drawing was left out")).toBeOnTheScreen();
  });
});
