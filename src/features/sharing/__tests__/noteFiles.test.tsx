import { screen } from "@testing-library/react-native";

import { pressSheetButton } from "@test/harness/renderApp";

import { openShareSheet } from "./sharingDriver";

describe("a note file", () => {
  it("keeps its sheet open under the system share", async () => {
    const { services } = await openShareSheet();
    jest.spyOn(services.sharing, "shareFile").mockReturnValue(new Promise(() => undefined));

    await pressSheetButton("Export subtitles or a spreadsheet");
    await pressSheetButton("SRT subtitles");

    expect(screen.getByRole("button", { name: "SRT subtitles" })).toBeDisabled();
  });

  it("closes its sheet after the system share", async () => {
    await openShareSheet();

    await pressSheetButton("Export subtitles or a spreadsheet");
    await pressSheetButton("SRT subtitles");

    expect(screen.queryByRole("button", { name: "SRT subtitles" })).toBeNull();
  });

  it("reports insufficient free space", async () => {
    const { services } = await openShareSheet();
    services.fileStorage.setFreeBytes(0);

    await pressSheetButton("Export subtitles or a spreadsheet");
    await pressSheetButton("SRT subtitles");

    expect(screen.getByText(/^Your phone is out of space/)).toBeOnTheScreen();
  });
});
