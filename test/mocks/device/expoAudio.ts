import { EventEmitter } from "node:events";

import { createMockState, createNativeError, IS_IOS } from "./mockSupport";
import { system } from "./system";
import {
  getPermission,
  requestPermission,
  systemPermissions,
  type MockPermissionResponse,
} from "./systemPermissions";

export const microphone = createMockState(() => ({ openStreams: new Set<AudioStream>() }));

export function emitAudioSamples(samples: number[]): void {
  for (const stream of microphone.openStreams) {
    if (stream.isStreaming) {
      stream.events.emit("audioStreamBuffer", { data: Float32Array.from(samples).buffer });
    }
  }
}

class AudioStream {
  readonly events = new EventEmitter();
  isStreaming = false;

  constructor() {
    microphone.openStreams.add(this);
  }

  async start(): Promise<void> {
    if (!systemPermissions.granted.has("microphone")) {
      throw createNativeError("ERR_AUDIO_PERMISSIONS", "Recording permission has not been granted");
    }
    if (IS_IOS) {
      system.iosAudioCategory = { category: "record", mode: "measurement", categoryOptions: [] };
    }
    this.isStreaming = true;
  }

  stop(): void {
    this.isStreaming = false;
  }

  release(): void {
    microphone.openStreams.delete(this);
  }

  addListener(name: string, listener: (event: unknown) => void): { remove: () => void } {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }
}

export const AudioModule = { AudioStream };

export function getRecordingPermissionsAsync(): Promise<MockPermissionResponse> {
  return getPermission("microphone");
}

export function requestRecordingPermissionsAsync(): Promise<MockPermissionResponse> {
  return requestPermission("microphone");
}
