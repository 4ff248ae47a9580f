import { createTestStore } from "@test/harness/createTestStore";
import type { LaunchOptions } from "@test/harness/seed";
import { listStoredVideos } from "@test/support/storedData";

import { selectVideo } from "../../videos/videosSlice";
import { type IncomingFile, type ReceiveOptions, receivePackage } from "../receivePackage";

export const INCOMING_URI = "content://messenger/attachments/1";

/** Returns a test store with functions that import packages into it. */
export async function createReceiver(options?: LaunchOptions) {
  const { store, services, database } = await createTestStore(options);

  function receiveFile(file: IncomingFile, receiveOptions: Partial<ReceiveOptions> = {}) {
    return store.dispatch(receivePackage(file, { defaultTitle: "Untitled", ...receiveOptions }));
  }

  async function receiveBytes(bytes: Uint8Array, receiveOptions?: Partial<ReceiveOptions>) {
    services.fileStorage.setBytes(INCOMING_URI, bytes);
    const result = await receiveFile({ uri: INCOMING_URI }, receiveOptions);
    const video = selectVideo(store.getState(), result.videoId);
    return { result, video, markers: await database.markers.listByVideo(result.videoId) };
  }

  /** Lists every video row, student row and app file. */
  async function listStoredItems() {
    return [
      ...(await listStoredVideos(database)),
      ...(await database.students.listAll()),
      ...services.fileStorage.listAppFiles(),
    ];
  }

  return { store, services, database, receiveFile, receiveBytes, listStoredItems };
}
