import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/fakes/fakeServices";
import { pressButton, renderApp } from "@test/harness/renderApp";
import { silenceWarnings } from "@test/support/silenceWarnings";

const videos = [{ title: "Tuesday jazz" }];

describe("start-up", () => {
  it("opens the tab that was used last", async () => {
    const { relaunchApp } = await renderApp();
    await fireEvent.press(screen.getByLabelText("Settings"));

    await relaunchApp();

    expect(screen.getByLabelText("Settings")).toBeSelected();
  });

  it("shows the stored library when Retry follows a database failure", async () => {
    const services = await createFakeServices();
    jest.spyOn(services, "openSqlConnection").mockRejectedValueOnce(new Error("disk I/O error"));
    silenceWarnings();
    await renderApp({ services, videos });
    expect(screen.getByText("Floornote couldn’t open your library")).toBeOnTheScreen();

    await pressButton("Retry");

    expect(await screen.findByText("Tuesday jazz")).toBeOnTheScreen();
  });

  it("prompts for an update when the database is from a newer version", async () => {
    const { services, relaunchApp } = await renderApp();
    await services.sqlConnection.execute("PRAGMA user_version = 999", []);
    silenceWarnings();

    await relaunchApp();

    expect(screen.getByText(/saved by a newer version of Floornote/)).toBeOnTheScreen();
  });
});

describe("a rendering error", () => {
  it("returns to the Library on Retry", async () => {
    const { services } = await renderApp({ videos });
    services.camera.Viewfinder = () => {
      throw new Error("Viewfinder failed to render");
    };
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    await pressButton("Record");
    expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();

    await pressButton("Retry");

    expect(await screen.findByText("Tuesday jazz")).toBeOnTheScreen();
  });
});

describe("orientation", () => {
  it("is free in Player", async () => {
    const { services } = await renderApp({ videos });

    await pressButton(/^Tuesday jazz/);

    expect(services.device.orientationMode).toBe("free");
  });

  it("returns to portrait in the Library", async () => {
    const { services } = await renderApp({ videos });
    await pressButton(/^Tuesday jazz/);

    await pressButton("Back");

    expect(services.device.orientationMode).toBe("portrait");
  });
});
