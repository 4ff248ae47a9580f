import "@test/mocks/device/registerMocks";

import { render, screen } from "@testing-library/react-native";

import type { Camera, ViewfinderProps } from "@/services/camera";
import { CACHE_URI, listDiskPaths } from "@test/mocks/device/disk";
import { cameraHardware, FIRST_FRAME_DELAY_MS, getCameraView } from "@test/mocks/device/expoCamera";
import { display, Orientation, rotateDisplay } from "@test/mocks/device/expoScreenOrientation";
import { describeOn } from "@test/mocks/device/mockSupport";
import { denyPermissions, grantAllPermissions } from "@test/mocks/device/systemPermissions";

import { createCamera } from "../camera";
import { createFileStorage } from "../fileStorage";

jest.useFakeTimers();

let camera: Camera;

beforeEach(() => {
  grantAllPermissions();
  camera = createCamera(createFileStorage());
});

async function renderViewfinder(props: Partial<ViewfinderProps> = {}): Promise<void> {
  await render(
    <camera.Viewfinder
      facing="back"
      resolution="1080p"
      isMuted={false}
      isTorchOn={false}
      zoomFactor={1}
      maxZoomFactor={cameraHardware.maxZoomFactor}
      onReady={jest.fn()}
      onError={jest.fn()}
      {...props}
    />,
  );
  await jest.advanceTimersByTimeAsync(0);
}

async function recordVideo(elapsedMs = 1000, onProgress = jest.fn()): Promise<string> {
  const recording = camera.record(onProgress);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  camera.stopRecording();
  return recording;
}

describe("Viewfinder", () => {
  it("applies the lens, resolution and torch", async () => {
    await renderViewfinder({ facing: "front", resolution: "720p", isTorchOn: true });

    expect(getCameraView().props).toMatchObject({
      facing: "front",
      videoQuality: "720p",
      enableTorch: true,
    });
  });

  it.each([
    { zoomFactor: 1, maxZoomFactor: 16, expectedFactor: 1 },
    { zoomFactor: 2.5, maxZoomFactor: 16, expectedFactor: 2.5 },
    { zoomFactor: 16, maxZoomFactor: 16, expectedFactor: 16 },
    { zoomFactor: 8, maxZoomFactor: 4, expectedFactor: 4 },
    { zoomFactor: 1, maxZoomFactor: 1, expectedFactor: 1 },
  ])(
    "magnifies $expectedFactor times for zoomFactor $zoomFactor of $maxZoomFactor",
    async ({ zoomFactor, maxZoomFactor, expectedFactor }) => {
      cameraHardware.maxZoomFactor = maxZoomFactor;

      await renderViewfinder({ zoomFactor });

      expect(getCameraView().zoomFactor).toBeCloseTo(expectedFactor);
    },
  );

  it("reports that the camera is ready", async () => {
    const onReady = jest.fn();

    await renderViewfinder({ onReady });

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it("reports a mount failure as an Error", async () => {
    const onError = jest.fn();
    await renderViewfinder({ onError });

    getCameraView().props.onMountError?.({ message: "Camera is in use" });

    expect(onError).toHaveBeenCalledWith(new Error("Camera is in use"));
  });
});

it("returns the capabilities of the requested lens", async () => {
  expect(await camera.getCapabilities("front")).toEqual({
    maxZoomFactor: 16,
    resolutions: ["720p", "1080p"],
  });
});

describe("record", () => {
  it("resolves with the file in the output directory", async () => {
    await renderViewfinder();

    const uri = await recordVideo();

    expect(await camera.listOutputFiles()).toMatchObject([{ uri }]);
  });

  it("encodes H.264 with sound", async () => {
    await renderViewfinder();

    await recordVideo();

    expect(cameraHardware.recordings).toMatchObject([{ codec: "avc1", hasAudio: true }]);
  });

  it("records muted without the microphone permission", async () => {
    denyPermissions("microphone");
    await renderViewfinder({ isMuted: true });

    await recordVideo();

    expect(cameraHardware.recordings).toMatchObject([{ hasAudio: false }]);
  });

  it("reports milliseconds since the first frame", async () => {
    const onProgress = jest.fn();
    await renderViewfinder();

    await recordVideo(2000, onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(2000 - FIRST_FRAME_DELAY_MS);
  });

  it("honors a stop that precedes the first progress event", async () => {
    await renderViewfinder();

    void camera.record(jest.fn());
    camera.stopRecording();
    await jest.advanceTimersByTimeAsync(500);

    expect(listDiskPaths(CACHE_URI)).toHaveLength(1);
  });

  it("does not apply a stop to the next recording", async () => {
    const onProgress = jest.fn();
    await renderViewfinder();
    await recordVideo();

    await recordVideo(5000, onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(5000 - FIRST_FRAME_DELAY_MS);
  });

  it("lists the file of a recording that was rejected", async () => {
    await renderViewfinder();
    const recording = camera.record(jest.fn());
    await jest.advanceTimersByTimeAsync(1000);

    getCameraView().failRecording("Insufficient storage");

    await expect(recording).rejects.toThrow("Insufficient storage");
    expect(await camera.listOutputFiles()).toHaveLength(1);
  });

  it("rejects during another recording", async () => {
    await renderViewfinder();
    void camera.record(jest.fn());
    await jest.advanceTimersByTimeAsync(1000);

    await expect(camera.record(jest.fn())).rejects.toThrow("during a recording");
  });

  it("rejects after the Viewfinder has unmounted", async () => {
    await renderViewfinder();
    await screen.unmount();

    await expect(camera.record(jest.fn())).rejects.toThrow("mounted Viewfinder");
  });
});

describe("rotation", () => {
  it.each([
    ["quarter", Orientation.PORTRAIT_UP],
    ["half", Orientation.LANDSCAPE_LEFT],
  ])("records upright after an idle %s turn", async (_name, initialOrientation) => {
    rotateDisplay(initialOrientation);
    await renderViewfinder();

    rotateDisplay(Orientation.LANDSCAPE_RIGHT);
    await recordVideo();

    expect(cameraHardware.recordings).toMatchObject([{ orientation: Orientation.LANDSCAPE_RIGHT }]);
  });

  describeOn("ios", () => {
    it("records upright under the system's rotation lock", async () => {
      await renderViewfinder();

      display.physicalOrientation = Orientation.LANDSCAPE_LEFT;
      await recordVideo();

      expect(cameraHardware.recordings).toMatchObject([
        { orientation: Orientation.LANDSCAPE_LEFT },
      ]);
    });
  });

  describeOn("android", () => {
    it("rebinds the camera without waiting for a recording", async () => {
      await renderViewfinder();

      rotateDisplay(Orientation.LANDSCAPE_LEFT);
      await jest.advanceTimersByTimeAsync(0);

      expect(getCameraView().boundOrientation).toBe(Orientation.LANDSCAPE_LEFT);
    });

    it("does not rebind the camera during a recording", async () => {
      await renderViewfinder();
      void camera.record(jest.fn());
      await jest.advanceTimersByTimeAsync(1000);

      rotateDisplay(Orientation.LANDSCAPE_LEFT);
      await jest.advanceTimersByTimeAsync(1000);

      expect(getCameraView().boundOrientation).toBe(Orientation.PORTRAIT_UP);
    });
  });
});
