import { createTaskQueue } from "@/lib/taskQueue";
import { waitForTimeout } from "@/lib/waitForTimeout";
import type { PermissionName, PermissionStatus } from "@/services/permissions";
import type { SpeechAvailability } from "@/services/speechEngine";

import { buildFileUri, deleteEntry } from "../browser/fileStore";
import { copyToInbox } from "./inbox";
import { phone, type QueryFault } from "./phone";

const WORD_DURATION_MS = 260;
const CALL_DURATION_MS = 3000;

const enqueueUtterance = createTaskQueue();

/** Emits the lifecycle events of a return from another app, after which the app reads its state. */
function simulateForegrounding(): void {
  phone.lifecycleChanges.emit("inactive");
  phone.lifecycleChanges.emit("active");
}

/** Emits a partial result for each word of `text`, and resolves after the final result. */
function simulateSpeech(text: string): Promise<void> {
  const words = text.trim().split(/\s+/);
  return enqueueUtterance(async () => {
    phone.setState({ isSpeaking: true });
    for (let wordCount = 1; wordCount <= words.length; wordCount += 1) {
      await waitForTimeout(WORD_DURATION_MS);
      phone.speechResults.emit({ transcript: words.slice(0, wordCount).join(" "), isFinal: false });
    }
    await waitForTimeout(WORD_DURATION_MS);
    phone.speechResults.emit({ transcript: words.join(" "), isFinal: true });
    phone.setState({ isSpeaking: false });
  });
}

/** A request for an `undetermined` permission stays pending until its status is set again. */
function setPermission(name: PermissionName, status: PermissionStatus): void {
  const permissions = { ...phone.getState().permissions, [name]: status };
  phone.setState({ permissions, areSettingsRequested: false });
  simulateForegrounding();
}

function setFreeBytes(byteCount: number): void {
  phone.setState({ freeBytes: byteCount });
  simulateForegrounding();
}

/** Keeps exports, package imports and the saving of a recording in progress while true. */
function setStoragePaused(isStoragePaused: boolean): void {
  phone.setState({ isStoragePaused });
}

function setSpeechAvailability(speechAvailability: SpeechAvailability): void {
  phone.setState({ speechAvailability });
}

/** Simulates a phone call of `CALL_DURATION_MS`. */
function interruptRecording(): void {
  phone.setState({ isInCall: true });
  setTimeout(() => {
    phone.setState({ isInCall: false });
  }, CALL_DURATION_MS);
}

async function deleteGalleryAssets(): Promise<void> {
  await deleteEntry(buildFileUri("gallery"));
  simulateForegrounding();
}

/** Moves all assets to iCloud, until the app downloads one. */
function offloadGalleryAssets(): void {
  phone.setState({ isGalleryOffloaded: true });
  simulateForegrounding();
}

function setQueryFault(queryFault: QueryFault | null): void {
  phone.setState({ queryFault });
}

function failNextExport(): void {
  phone.setState({ shouldFailNextExport: true });
}

/** Delivers `file` as if another app had opened it in Floornote. */
async function openFile(file: File): Promise<void> {
  const uri = await copyToInbox(file);
  phone.setState({ incomingUris: [...phone.getState().incomingUris, uri] });
}

/** Resolves with the most recently shared file, after waiting for the first one if necessary. */
function getLastSharedFile(): Promise<File> {
  const { lastShare } = phone.getState();
  if (lastShare) return Promise.resolve(lastShare.file);

  return new Promise((resolve) => {
    const unsubscribe = phone.stateChanges.subscribe((changes) => {
      if (!changes.lastShare) return;
      unsubscribe();
      resolve(changes.lastShare.file);
    });
  });
}

/** The controls of the simulated phone, for the panel and, as `window.simulator`, for tests. */
export const simulator = {
  simulateSpeech,
  setPermission,
  setFreeBytes,
  setStoragePaused,
  setQueryFault,
  setSpeechAvailability,
  interruptRecording,
  deleteGalleryAssets,
  offloadGalleryAssets,
  failNextExport,
  openFile,
  getLastSharedFile,
};

declare global {
  interface Window {
    simulator: typeof simulator;
  }
}
