import { act, fireEvent, screen } from "@testing-library/react-native";

import { openPlayer, PLAYER_VIDEO_ID } from "@test/drivers/player";
import { advanceTime, pressButton, renderApp } from "@test/harness/renderApp";

/** Delivers every press before React renders, as a busy JavaScript thread does. */
async function pressButtonsAtOnce(...names: (string | RegExp)[]) {
  const buttons = names.map((name) => screen.getByRole("button", { name }));
  await act(async () => {
    for (const button of buttons) await fireEvent.press(button);
  });
  await advanceTime(1000);
}

describe("two presses in quick succession", () => {
  it("open one screen", async () => {
    await renderApp({ videos: [{}] });

    await pressButtonsAtOnce("Record", /^Tuesday jazz/);

    expect(screen.getByRole("button", { name: "Start recording" })).toBeOnTheScreen();
  });

  it("open no sheet of a screen that has closed", async () => {
    await openPlayer();

    await pressButtonsAtOnce("Back", "Share");

    expect(screen.queryByRole("button", { name: "Copy as text" })).toBeNull();
  });

  it("leave Player usable if one deletes the marker that the other shares", async () => {
    await openPlayer();
    await pressButton("Add marker");

    await pressButtonsAtOnce("Delete", "Share this moment");

    expect(screen.getByRole("button", { name: "Next marker" })).toBeOnTheScreen();
  });

  it("delete one row of the marker list", async () => {
    const { database } = await openPlayer();
    await pressButton("3 markers");

    await pressButton("Delete marker 1");
    await pressButton("Delete marker 1");

    expect(await database.markers.listByVideo(PLAYER_VIDEO_ID)).toHaveLength(2);
  });
});

describe("a sheet", () => {
  it("blocks touches for its first 500 ms only", async () => {
    await renderApp();

    await pressButton("More options");
    expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();

    await advanceTime(500);
    expect(screen.queryByTestId("double-tap-guard")).toBeNull();
  });
});
