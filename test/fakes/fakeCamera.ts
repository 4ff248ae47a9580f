import type { Camera } from "@/services/camera";

import type { FakeFileStorage } from "./fakeFileStorage";

export function createFakeCamera(fileStorage: FakeFileStorage): Camera {
  return {
    Viewfinder: () => null,
    getCapabilities: async () => ({ maxZoomFactor: 8, resolutions: ["720p", "1080p", "2160p"] }),
    record: () => Promise.reject(new Error("the viewfinder is not ready")),
    stopRecording: () => undefined,
    listOutputFiles: () => fileStorage.listFiles(fileStorage.getCacheUri("Camera")),
  };
}
