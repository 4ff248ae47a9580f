import "@test/mocks/device/registerMocks";

import { emitAudioSamples, microphone } from "@test/mocks/device/expoAudio";
import { nativeModules } from "@test/mocks/device/floornoteNative";
import { describeOn } from "@test/mocks/device/mockSupport";
import { system } from "@test/mocks/device/system";
import { denyPermissions, grantAllPermissions } from "@test/mocks/device/systemPermissions";

import { createAudio } from "../audio";

const audio = createAudio();

beforeEach(grantAllPermissions);

describeOn("ios", () => {
  it("records in a category that lets other apps keep playing", async () => {
    await audio.prepareForRecording();

    expect(system.iosAudioCategory).toEqual({
      category: "playAndRecord",
      mode: "videoRecording",
      categoryOptions: ["defaultToSpeaker", "mixWithOthers", "allowBluetoothA2DP"],
    });
  });

  it("enables haptics for the recording", async () => {
    await audio.prepareForRecording();

    expect(nativeModules.areRecordingHapticsEnabled).toBe(true);
  });

  it("restores the playback category after metering has replaced it", async () => {
    const stopMetering = await audio.startMetering(jest.fn());
    stopMetering();

    await audio.restorePlayback();

    expect(system.iosAudioCategory).toEqual({
      category: "playback",
      mode: "moviePlayback",
      categoryOptions: ["mixWithOthers"],
    });
  });
});

it("reports a call in progress", async () => {
  system.audioCaptureStatus = "call";

  expect(await audio.getCaptureStatus()).toBe("call");
});

describe("startMetering", () => {
  it.each([
    { samples: [0, 1, 0], expectedDbfs: 0 },
    { samples: [0.001, 0.1, 0.001, 0.001], expectedDbfs: -20 },
    { samples: [0.001, -0.01], expectedDbfs: -40 },
    { samples: [0, 0], expectedDbfs: -160 },
  ])("reports the peak of $samples as $expectedDbfs dBFS", async ({ samples, expectedDbfs }) => {
    const onLevel = jest.fn();
    await audio.startMetering(onLevel);

    emitAudioSamples(samples);

    expect(onLevel).toHaveBeenCalledWith(expect.closeTo(expectedDbfs));
  });

  it("releases the microphone when unsubscribed", async () => {
    const stopMetering = await audio.startMetering(jest.fn());

    stopMetering();

    expect(microphone.openStreams.size).toBe(0);
  });

  it("releases a stream that fails to start", async () => {
    denyPermissions("microphone");

    await expect(audio.startMetering(jest.fn())).rejects.toThrow("permission");

    expect(microphone.openStreams.size).toBe(0);
  });
});
