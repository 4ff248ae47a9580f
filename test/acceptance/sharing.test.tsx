import { screen, within } from "@testing-library/react-native";

import type { Database } from "@/database/database";
import { renderOverlay } from "@/media/overlay/renderOverlay";
import { drawingColors } from "@/theme/palette";
import { openPlayer } from "@test/drivers/player";
import { createFakeServices } from "@test/fakes/fakeServices";
import { loadTestGraphics } from "@test/fakes/graphics";
import { RED_LINE } from "@test/fixtures/exportMarkers";
import { pressButton, pressSheetButton, renderApp } from "@test/harness/renderApp";
import { decodeImage } from "@test/support/decodeImage";
import { listStoredMarkers, listStoredVideos } from "@test/support/storedData";

const MARKERS = [
  { timeMs: 10_000, note: "left arm late on turn", drawing: RED_LINE, studentIds: ["Maya"] },
  { timeMs: 12_345, note: "knees soft\non landing 💃", studentIds: ["Jonah", "Maya"] },
  { timeMs: 40_000, note: "" },
];

const SEED = { students: ["Maya", "Jonah"], video: { markers: MARKERS } };

beforeAll(loadTestGraphics);

async function runExport(rowTitle: string) {
  await pressButton("Share");
  await pressSheetButton(rowTitle);
  await screen.findByRole("button", { name: "Done" });
}

describe("acceptance check 9: copy as text", () => {
  it("copies one line for each marker, in time order", async () => {
    const markers = [
      { timeMs: 42_300, note: "knees soft" },
      { timeMs: 5100, note: "left arm late on turn" },
    ];
    const { services } = await openPlayer({ video: { markers } });

    await pressButton("Share");
    await pressSheetButton("Copy as text");

    expect(services.sharing.clipboardText).toBe(
      "00:05.1 — left arm late on turn\n00:42.3 — knees soft",
    );
    expect(screen.getByText("Copied 2 notes")).toBeOnTheScreen();
  });
});

describe("acceptance check 10: burn-in export", () => {
  it("passes each note to the Burner as a caption at its time", async () => {
    const { services } = await openPlayer(SEED);
    const graphics = await loadTestGraphics();
    const frame = { width: 1920, height: 1080 };
    const expectedOverlays = [
      { startMs: 10_000, endMs: 11_000, text: "left arm late on turn", drawing: RED_LINE },
      { startMs: 11_000, endMs: 12_345, text: "left arm late on turn", drawing: [] },
      { startMs: 12_345, endMs: 16_345, text: "knees soft / on landing 💃", drawing: [] },
      { startMs: 40_000, endMs: 44_000, text: "Marker 3", drawing: [] },
    ];

    await runExport("Burn-in export");

    expect(services.burner.calls[0]?.request).toMatchObject({
      ...frame,
      includeAudio: true,
      ranges: [{ startMs: 0, endMs: 60_000 }],
      overlays: expectedOverlays.map(({ startMs, endMs }) => ({ startMs, endMs })),
    });
    expect(services.burner.calls[0]?.overlayImages).toEqual(
      expectedOverlays.map((overlay) => renderOverlay(graphics, overlay, frame)),
    );
  });

  it("passes an image with text at the top, the drawing, and transparency elsewhere", async () => {
    const { services } = await openPlayer(SEED);

    await runExport("Burn-in export");

    const image = await decodeImage(services.burner.calls[0]?.overlayImages[0]);
    const text = image.findWhiteBounds();
    expect(text.right - text.left).toBeGreaterThan(500);
    expect(text.bottom).toBeLessThan(200);
    expect(image.getColor(960, 540)).toBe(drawingColors.red);
    expect(image.findPaintedBounds().bottom).toBeLessThan(560);
  });

  it("adds a gallery video and shares it", async () => {
    const { services } = await openPlayer(SEED);

    await runExport("Burn-in export");

    const assets = services.gallery.listAssetIds().map(services.gallery.getAssetBytes);
    expect(assets).toHaveLength(1);
    expect(services.sharing.sharedFiles).toMatchObject([{ type: "video", bytes: assets[0] }]);
  });

  it("leaves the original unchanged", async () => {
    const {
      services: { fileStorage },
      database,
    } = await openPlayer(SEED);
    const readOriginal = async () => ({
      bytes: [...fileStorage.getBytes(fileStorage.getDocumentUri("videos/video/video.mp4"))],
      rows: await listStoredVideos(database),
    });
    const original = await readOriginal();

    await runExport("Burn-in export");

    expect(await readOriginal()).toEqual(original);
  });
});

describe("acceptance check 11: package round trip", () => {
  async function listPortableMarkers(database: Database) {
    const students = await database.students.listAll();
    const markers = await listStoredMarkers(database);
    return markers.map(({ timeMs, note, drawing, studentIds }) => ({
      timeMs,
      note,
      drawing,
      studentNames: students
        .filter(({ id }) => studentIds.includes(id))
        .map(({ name }) => name)
        .sort(),
    }));
  }

  async function sendToSecondInstall() {
    const sender = await openPlayer({ ...SEED, video: { markers: MARKERS, location: "gallery" } });
    await runExport("Send to app user");
    await screen.unmount();

    const services = await createFakeServices();
    for (const { bytes } of sender.services.sharing.sharedFiles) {
      services.incomingFiles.setLaunchFile(bytes);
    }
    const recipient = await renderApp({ services });
    await screen.findByRole("button", { name: "Play" });
    return recipient;
  }

  it("opens the video in the recipient's Player", async () => {
    await sendToSecondInstall();

    await pressButton("Next marker");

    expect(screen.getByRole("heading", { name: "Tuesday jazz" })).toBeOnTheScreen();
    expect(
      within(screen.getByTestId("notes-panel")).getByText("left arm late on turn"),
    ).toBeOnTheScreen();
  });

  it("keeps the times, notes, drawings and tags", async () => {
    const { database } = await sendToSecondInstall();

    expect(await listPortableMarkers(database)).toEqual([
      { timeMs: 10_000, note: "left arm late on turn", drawing: RED_LINE, studentNames: ["Maya"] },
      {
        timeMs: 12_345,
        note: "knees soft\non landing 💃",
        drawing: [],
        studentNames: ["Jonah", "Maya"],
      },
      { timeMs: 40_000, note: "", drawing: [], studentNames: [] },
    ]);
  });
});
