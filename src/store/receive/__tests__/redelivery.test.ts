import { createPackage } from "@test/fixtures/packageFile";
import { listStoredVideos } from "@test/support/storedData";

import { deleteVideo } from "../../videos/videoThunks";
import { releaseIncomingFile } from "../receivePackage";
import { createReceiver, INCOMING_URI } from "./createReceiver";

const INBOX_URI = "file:///app/documents/Inbox/Jazz.floornote";

/** Returns a receiver that has imported one delivery of `uri`. */
async function receiveFirstDelivery(uri: string) {
  const receiver = await createReceiver();
  const file = { uri, isDelivered: true };
  receiver.services.fileStorage.setBytes(uri, await createPackage());
  const { videoId } = await receiver.receiveFile(file);
  return { ...receiver, file, videoId };
}

describe("a second delivery of one URI", () => {
  it("returns the first video", async () => {
    const { receiveFile, file, videoId } = await receiveFirstDelivery(INCOMING_URI);

    expect(await receiveFile(file)).toEqual({ outcome: "redelivered", videoId });
  });

  it("returns the first video after a relaunch", async () => {
    const { services, file, videoId } = await receiveFirstDelivery(INCOMING_URI);

    const { receiveFile } = await createReceiver({ services });

    expect(await receiveFile(file)).toEqual({ outcome: "redelivered", videoId });
  });

  it("returns the first video if the file has been released", async () => {
    const { store, receiveFile, file, videoId } = await receiveFirstDelivery(INBOX_URI);

    await store.dispatch(releaseIncomingFile(INBOX_URI));

    expect(await receiveFile(file)).toEqual({ outcome: "redelivered", videoId });
  });

  it("is imported if its content differs", async () => {
    const { services, receiveFile, file } = await receiveFirstDelivery(INCOMING_URI);

    services.fileStorage.setBytes(INCOMING_URI, await createPackage({ markers: [] }));

    expect(await receiveFile(file)).toMatchObject({ outcome: "imported" });
  });

  it("is imported if it is a new Inbox copy", async () => {
    const { store, services, receiveFile, file } = await receiveFirstDelivery(INBOX_URI);
    await store.dispatch(releaseIncomingFile(INBOX_URI));

    services.fileStorage.setBytes(INBOX_URI, await createPackage());

    expect(await receiveFile(file)).toMatchObject({ outcome: "imported" });
  });

  it("is imported if the first video was deleted", async () => {
    const { store, receiveFile, file, videoId } = await receiveFirstDelivery(INCOMING_URI);

    await store.dispatch(deleteVideo(videoId));

    expect(await receiveFile(file)).toMatchObject({ outcome: "imported" });
  });
});

describe("picking a file that was already imported", () => {
  it("creates another video", async () => {
    const { receiveFile, database } = await receiveFirstDelivery(INCOMING_URI);

    await receiveFile({ uri: INCOMING_URI });

    expect(await listStoredVideos(database)).toHaveLength(2);
  });
});
