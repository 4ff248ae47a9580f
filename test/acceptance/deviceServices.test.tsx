import "@test/mocks/device/registerMocks";

import { act, render, screen } from "@testing-library/react-native";

import { App } from "@/app/App";
import { createDeviceServices } from "@/platform/createDeviceServices";
import { createVideoFile } from "@test/fixtures/videoFile";
import { advanceTime, pressButton, pressSheetButton } from "@test/harness/renderApp";
import {
  CONTAINER_URI,
  disk,
  DOCUMENTS_URI,
  getDiskFile,
  listDiskPaths,
  writeDiskFile,
} from "@test/mocks/device/disk";
import { cameraHardware, FIRST_FRAME_DELAY_MS } from "@test/mocks/device/expoCamera";
import { videoPicker } from "@test/mocks/device/expoImagePicker";
import { deliverUrl } from "@test/mocks/device/expoLinking";
import { mediaLibrary } from "@test/mocks/device/expoMediaLibrary";
import { shareSheet } from "@test/mocks/device/expoSharing";
import { emitRecognitionResult, recognizer } from "@test/mocks/device/expoSpeechRecognition";
import { nativeModules } from "@test/mocks/device/floornoteNative";
import { describeOn, IS_IOS, resetMockDevice } from "@test/mocks/device/mockSupport";
import { mockSkia } from "@test/mocks/device/skia";
import { system } from "@test/mocks/device/system";
import { getVideoPlayer } from "@test/mocks/expoVideo";

const NOTE = "knees soft on landing";
/** The phrase is detected at 15 s and is taken to have begun 0.8 s earlier. */
const MARKER_TIME_MS = 14_200;
const MARKER_ROW_NAME = `Marker 1, 00:14.2, ${NOTE}`;
const DURATION_MS = 20_000;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

beforeAll(mockSkia);

async function launchApp(): Promise<void> {
  jest.useFakeTimers();
  await render(<App services={createDeviceServices()} />);
  await screen.findByText("No videos yet");
}

/** Records a class with one spoken marker on a new installation, and ends in the Player. */
async function recordClass(): Promise<void> {
  await launchApp();
  await pressButton("Record");
  await pressButton("Start recording");
  await advanceTime(FIRST_FRAME_DELAY_MS + 15_000);
  await act(() => emitRecognitionResult("drop a pin"));
  await advanceTime(1000);
  await act(() => emitRecognitionResult(`drop a pin ${NOTE}`, true));
  await advanceTime(DURATION_MS - 16_000);
  await pressButton("Stop recording");
  await screen.findByRole("button", { name: "Share" });
}

/** Ends in the Player of a recording whose copy in app storage has been deleted. */
async function recordClassToGallery(): Promise<void> {
  await recordClass();
  await pressButton("Back");
  await pressButton(/^\w+day class/);
}

function listGalleryVideos(): { assetId: string; bytes: Uint8Array }[] {
  return [...mediaLibrary.fileUrisByAssetId].map(([assetId, fileUri]) => ({
    assetId,
    bytes: getDiskFile(fileUri).bytes,
  }));
}

function listAppFileNames(): string[] {
  return listDiskPaths(CONTAINER_URI)
    .map((path) => path.replace(/.*\//, ""))
    .sort();
}

function readPlayingVideo(): Uint8Array {
  return getDiskFile(getVideoPlayer().uri ?? "").bytes;
}

async function shareVideo(rowName: RegExp, doneTitle: string): Promise<Uint8Array> {
  await pressButton("Share");
  await pressSheetButton(rowName);
  await screen.findByText(doneTitle);
  await advanceTime(1000);
  const [sharedFile] = shareSheet.sharedFiles;
  if (!sharedFile) throw new Error("No file reached the system share");
  return sharedFile.bytes;
}

describe("recording", () => {
  it("adds a spoken marker with its note", async () => {
    await recordClass();

    await pressButton("1 marker");

    expect(screen.getByRole("button", { name: MARKER_ROW_NAME })).toBeOnTheScreen();
  });

  it("plays from the gallery after it has deleted the app's copy", async () => {
    await recordClassToGallery();

    expect(listAppFileNames()).toEqual([expect.stringMatching(/\.jpg$/)]);
    expect(listGalleryVideos()).toMatchObject([{ assetId: getVideoPlayer().uri }]);
  });

  it("releases the camera, the recognizer, the screen and every file", async () => {
    await recordClass();
    await pressButton("Back");

    expect(cameraHardware.views).toEqual([]);
    expect(recognizer.isListening).toBe(false);
    expect(system.keepAwakeTags.size).toBe(0);
    expect(disk.openHandleCount).toBe(0);
  });

  describeOn("ios", () => {
    it("records in the shared audio category", async () => {
      await recordClass();

      expect(cameraHardware.recordings).toMatchObject([
        { iosAudioCategory: { category: "playAndRecord", mode: "videoRecording" } },
      ]);
    });

    it("restores the playback audio category afterwards", async () => {
      await recordClass();

      expect(system.iosAudioCategory).toMatchObject({
        category: "playback",
        mode: "moviePlayback",
      });
    });
  });
});

it("imports a gallery video", async () => {
  const content = createVideoFile({ durationMs: 60_000 });
  videoPicker.selection = { content, metadata: { width: 1920, height: 1080, duration: 60_000 } };
  await launchApp();

  await pressButton("Import");
  await advanceTime(2000);

  expect(readPlayingVideo()).toEqual(content);
});

describe("a recording that exists only in the gallery", () => {
  beforeEach(recordClassToGallery);

  it("arrives on another phone with the same video and marker", async () => {
    const [original] = listGalleryVideos();
    const packageBytes = await shareVideo(/^Send to app user/, "Ready to send");
    await screen.unmount();
    resetMockDevice();

    const incomingUri = IS_IOS ? `${DOCUMENTS_URI}Inbox/class.floornote` : "content://messenger/7";
    deliverUrl(writeDiskFile(incomingUri, packageBytes, { isPipe: !IS_IOS }));
    await render(<App services={createDeviceServices()} />);
    await advanceTime(2000);
    await pressButton("1 marker");

    expect(screen.getByRole("button", { name: MARKER_ROW_NAME })).toBeOnTheScreen();
    expect(readPlayingVideo()).toEqual(original?.bytes);
    expect(listAppFileNames()).toEqual([
      expect.stringMatching(/\.jpg$/),
      expect.stringMatching(IS_IOS ? /\.mov$/ : /\.mp4$/),
    ]);
  });

  it("reaches the native burner by its asset id, with a caption image", async () => {
    const [original] = listGalleryVideos();

    await shareVideo(/^Burn-in export/, "Your video is ready");

    const [request] = nativeModules.exports;
    expect(request).toMatchObject({
      sourceUri: original?.assetId,
      width: 1920,
      height: 1080,
      includeAudio: true,
      ranges: [{ startMs: 0, endMs: DURATION_MS }],
      overlays: [{ startMs: MARKER_TIME_MS, endMs: MARKER_TIME_MS + 4000 }],
    });
    expect(request?.overlayImages.map((image) => [...image.subarray(0, 4)])).toEqual([
      PNG_SIGNATURE,
    ]);
  });

  it("is unchanged beside its burn-in export in the gallery", async () => {
    const originalBytes = listGalleryVideos()[0]?.bytes.slice();

    const sharedBytes = await shareVideo(/^Burn-in export/, "Your video is ready");

    expect(listGalleryVideos().map(({ bytes }) => bytes)).toEqual([originalBytes, sharedBytes]);
  });
});
