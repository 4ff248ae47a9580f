import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  deliverFile,
  expectPlayer,
  listReceivedTitles,
  renderWithDelivery,
  suspendNextChecksum,
} from "@test/drivers/receive";
import { createFakeServices } from "@test/fakes/fakeServices";
import { createPackage } from "@test/fixtures/packageFile";
import { advanceTime, pressButton, pressSheetButton, renderApp } from "@test/harness/renderApp";

// renderApp installs fake timers, and jszip needs real ones.
beforeEach(() => {
  jest.useRealTimers();
});

describe("a package from another app", () => {
  it("opens in Player when it launches the app", async () => {
    const services = await createFakeServices();
    services.incomingFiles.setLaunchFile(await createPackage());

    await renderApp({ services });

    await expectPlayer("Tuesday jazz");
  });

  it("opens in Player while the app runs", async () => {
    await renderWithDelivery(await createPackage());

    await expectPlayer("Tuesday jazz");
  });

  it("has its Inbox copy deleted", async () => {
    const { services, uri } = await renderWithDelivery(await createPackage());
    await expectPlayer("Tuesday jazz");

    expect(services.fileStorage.listAppFiles()).not.toContain(uri);
  });

  it("is imported once if it is delivered twice in a row", async () => {
    const bytes = await createPackage();
    const {
      services: { incomingFiles },
      database,
    } = await renderApp();

    await act(() => incomingFiles.deliverUri(incomingFiles.deliverFile(bytes)));

    await expectPlayer("Tuesday jazz");
    expect(await listReceivedTitles(database)).toEqual(["Tuesday jazz"]);
  });

  it("reopens its video if it is delivered again later", async () => {
    const { services, database, uri } = await renderWithDelivery(await createPackage());
    await expectPlayer("Tuesday jazz");

    await act(() => services.incomingFiles.deliverUri(uri));

    expect(await screen.findByText("Already in your library")).toBeOnTheScreen();
    expect(await listReceivedTitles(database)).toEqual(["Tuesday jazz"]);
  });
});

describe("a package that arrives during other work", () => {
  it("waits for a running import", async () => {
    const [jazz, ballet] = [await createPackage(), await createPackage({ title: "Ballet" })];
    const { services, database } = await renderApp();
    const resumeChecksum = suspendNextChecksum(services);
    await deliverFile(services, jazz);
    await deliverFile(services, ballet);

    await resumeChecksum();

    await expectPlayer("Ballet");
    expect(await listReceivedTitles(database)).toEqual(["Ballet", "Tuesday jazz"]);
  });

  it("waits until the recording has stopped", async () => {
    const bytes = await createPackage();
    const { services, database } = await renderApp();
    await pressButton("Record");
    await advanceTime(1000);
    await pressButton("Start recording");
    await advanceTime(3000);

    await deliverFile(services, bytes);

    expect(screen.getByText(/will open when you finish here/)).toBeOnTheScreen();
    expect(services.camera.isRecording()).toBe(true);
    expect(await listReceivedTitles(database)).toEqual([]);
    await pressButton("Stop recording");
    await expectPlayer("Tuesday jazz");
  });

  it("waits until the marker editor has closed", async () => {
    const bytes = await createPackage();
    const { services, database } = await renderApp({ videos: [{ title: "Ballet" }] });
    await fireEvent.press(await screen.findByText("Ballet"));
    await pressButton("Add marker");

    await deliverFile(services, bytes);

    expect(await listReceivedTitles(database)).toEqual([]);
    await pressSheetButton("Save");
    await expectPlayer("Tuesday jazz");
  });

  it("waits until a running export has been closed", async () => {
    const bytes = await createPackage();
    const { services, database } = await renderApp({ videos: [{ title: "Ballet" }] });
    const resumeChecksum = suspendNextChecksum(services);
    await fireEvent.press(await screen.findByText("Ballet"));
    await pressButton("Share");
    await pressSheetButton("Send to app user");

    await deliverFile(services, bytes);
    await resumeChecksum();

    expect(await listReceivedTitles(database)).toEqual([]);
    await pressButton("Done");
    await expectPlayer("Tuesday jazz");
  });
});
