import type { CameraOutput } from "@test/fakes/fakeCamera";
import type { FakeServices } from "@test/fakes/fakeServices";
import { createTestStore } from "@test/harness/createTestStore";
import { startTestRecording } from "@test/harness/openRecorderSession";

import { recoverRecordings } from "../recoverRecordings";

/** Crashes 11.2 s into a recording, during the note of a marker at 10 s. */
async function crashDuringNote(output: CameraOutput, services?: FakeServices) {
  const recording = await startTestRecording({ services });
  await jest.advanceTimersByTimeAsync(10_000);
  await recording.speechEngine.speak("clip note arms");
  await jest.advanceTimersByTimeAsync(0);
  recording.camera.abandonRecording(output);
  recording.speechEngine.reset();
  jest.useFakeTimers({ now: Date.now() + 60_000 });
  return recording;
}

async function relaunchApp(services: FakeServices) {
  const { store } = await createTestStore({ services });
  await store.dispatch(recoverRecordings());
}

describe("recoverRecordings", () => {
  it("adopts a camera file that plays", async () => {
    const { getVideo, services } = await crashDuringNote("playable");

    await relaunchApp(services);

    expect(await getVideo()).toMatchObject({
      status: "ready",
      durationMs: 11_200,
      stopReason: "crash",
    });
  });

  it.each(["damaged", "none"] as const)(
    "keeps the notes as a missing video if the file is %s",
    async (output) => {
      const { getNotes, getVideo, services } = await crashDuringNote(output);

      await relaunchApp(services);

      expect(await getVideo()).toMatchObject({ status: "missing", durationMs: 10_000 });
      expect(await getNotes()).toEqual(["arms"]);
    },
  );

  it("deletes a damaged camera file", async () => {
    const { fileStorage, services } = await crashDuringNote("damaged");

    await relaunchApp(services);

    expect(fileStorage.listAppFiles()).toEqual([]);
  });

  it("ends a note that was being captured", async () => {
    const { getMarkers, services } = await crashDuringNote("playable");

    await relaunchApp(services);

    expect(await getMarkers()).toMatchObject([{ note: "arms", transcriptionState: "done" }]);
  });

  it("leaves a file that it cannot read for the next launch", async () => {
    const { fileStorage, getVideo, services } = await crashDuringNote("playable");
    jest.spyOn(fileStorage, "openForReading").mockRejectedValueOnce(new Error("I/O error"));

    await expect(relaunchApp(services)).rejects.toThrow("I/O error");
    await relaunchApp(services);

    expect(await getVideo()).toMatchObject({ status: "ready" });
  });

  it.each([
    ["playable", "none", ["ready", "missing"]],
    ["none", "playable", ["missing", "ready"]],
  ] as const)(
    "assigns the outputs %s and %s to their own recordings",
    async (firstOutput, secondOutput, expected) => {
      const first = await crashDuringNote(firstOutput);
      const second = await crashDuringNote(secondOutput, first.services);

      await relaunchApp(first.services);

      expect([(await first.getVideo())?.status, (await second.getVideo())?.status]).toEqual(
        expected,
      );
    },
  );
});
