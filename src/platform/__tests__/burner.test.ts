import { createEmitter } from "@/lib/emitter";
import type { BurnRequest } from "@/services/burner";
import { VideoBurner } from "@modules/floornote-native";
import { createFakeDevice } from "@test/fakes/fakeDevice";

import { createBurner } from "../burner";

jest.mock("@modules/floornote-native", () => ({
  VideoBurner: { exportVideo: jest.fn(), cancelExport: jest.fn(), addListener: jest.fn() },
}));

const device = createFakeDevice();
const burner = createBurner(device);
const nativeBurner = jest.mocked(VideoBurner);
const progressEvents = createEmitter<{ progress: number }>();

const request: BurnRequest = {
  sourceUri: "ph://asset/L0/001",
  outputUri: "file:///cache/output.mp4",
  width: 1280,
  height: 720,
  ranges: [{ startMs: 27_000, endMs: 34_000 }],
  overlays: [{ startMs: 0, endMs: 7000, imageUri: "file:///cache/overlay.png" }],
  includeAudio: false,
};

function createNativeError(code: string) {
  return Object.assign(new Error("native failure"), { code });
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeBurner.exportVideo.mockResolvedValue();
  nativeBurner.cancelExport.mockResolvedValue();
  nativeBurner.addListener.mockImplementation((_eventName, listener) => ({
    remove: progressEvents.subscribe(listener),
  }));
});

describe("exportVideo", () => {
  it("passes the request to the native module", async () => {
    await burner.exportVideo(request, {});

    expect(nativeBurner.exportVideo).toHaveBeenCalledWith(request);
  });

  it("reports progress only while the export runs", async () => {
    const onProgress = jest.fn();
    nativeBurner.exportVideo.mockImplementation(async () =>
      progressEvents.emit({ progress: 0.25 }),
    );

    await burner.exportVideo(request, { onProgress });
    progressEvents.emit({ progress: 0.5 });

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  it.each([
    ["ERR_EXPORT_INTERRUPTED", "interrupted"],
    ["ERR_SOURCE_UNAVAILABLE", "sourceUnavailable"],
    ["ERR_STORAGE_FULL", "storageFull"],
    ["ERR_UNSUPPORTED_FORMAT", "unsupportedFormat"],
  ])("converts %s to the code %s", async (nativeCode, code) => {
    nativeBurner.exportVideo.mockRejectedValue(createNativeError(nativeCode));

    await expect(burner.exportVideo(request, {})).rejects.toMatchObject({ code });
  });

  it("rejects with the native error if its cause is unknown", async () => {
    const error = createNativeError("ERR_EXPORT_FAILED");
    nativeBurner.exportVideo.mockRejectedValue(error);

    await expect(burner.exportVideo(request, {})).rejects.toBe(error);
  });
});

describe("a failure after a lifecycle change", () => {
  it.each([
    ["background", "ERR_EXPORT_FAILED", "interrupted"],
    ["background", "ERR_UNSUPPORTED_FORMAT", "interrupted"],
    ["background", "ERR_STORAGE_FULL", "storageFull"],
    ["inactive", "ERR_UNSUPPORTED_FORMAT", "unsupportedFormat"],
  ] as const)("after %s, converts %s to the code %s", async (state, nativeCode, code) => {
    nativeBurner.exportVideo.mockRejectedValue(createNativeError(nativeCode));
    const result = burner.exportVideo(request, {});

    device.emitLifecycleState(state);

    await expect(result).rejects.toMatchObject({ code });
  });
});

describe("an abort", () => {
  it("prevents an export that has not started", async () => {
    const result = burner.exportVideo(request, { signal: AbortSignal.abort() });

    await expect(result).rejects.toMatchObject({ code: "cancelled" });
    expect(nativeBurner.exportVideo).not.toHaveBeenCalled();
  });

  it("cancels the running export", async () => {
    const controller = new AbortController();
    nativeBurner.exportVideo.mockReturnValue(
      new Promise((_resolve, reject) => {
        nativeBurner.cancelExport.mockImplementation(async () =>
          reject(createNativeError("ERR_EXPORT_CANCELLED")),
        );
      }),
    );
    const result = burner.exportVideo(request, { signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toMatchObject({ code: "cancelled" });
  });

  it("rejects an export that completes before the native cancellation", async () => {
    const controller = new AbortController();
    const result = burner.exportVideo(request, { signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toMatchObject({ code: "cancelled" });
  });

  it("has no effect after the export has ended", async () => {
    const controller = new AbortController();
    await burner.exportVideo(request, { signal: controller.signal });

    controller.abort();

    expect(nativeBurner.cancelExport).not.toHaveBeenCalled();
  });
});
