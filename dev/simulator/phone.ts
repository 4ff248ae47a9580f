import { createEmitter, type Emitter } from "@/lib/emitter";
import type { LifecycleState, OrientationMode } from "@/services/device";
import type { PermissionName, PermissionStatus } from "@/services/permissions";
import type { SpeechAvailability } from "@/services/speechEngine";

import { hostWindow } from "../browser/hostWindow";

/** Applies to each SQL statement that contains `sqlFragment`. */
export type QueryFault = { sqlFragment: string; effect: "pause" | "fail" };

export type PhoneState = {
  permissions: Record<PermissionName, PermissionStatus>;
  freeBytes: number;
  isStoragePaused: boolean;
  queryFault: QueryFault | null;
  isGalleryOffloaded: boolean;
  speechAvailability: SpeechAvailability;
  isSpeaking: boolean;
  isInCall: boolean;
  shouldFailNextExport: boolean;
  /** True from the app's request for the system settings until a permission changes. */
  areSettingsRequested: boolean;
  orientationMode: OrientationMode;
  /** The URIs of opened files that the app has not received yet. */
  incomingUris: string[];
  clipboardText: string | null;
  lastShare: { file: File; objectUrl: string } | null;
};

type Phone = {
  getState: () => PhoneState;
  setState: (changes: Partial<PhoneState>) => void;
  /** Emits the changed fields. */
  stateChanges: Emitter<Partial<PhoneState>>;
  speechResults: Emitter<{ transcript: string; isFinal: boolean }>;
  lifecycleChanges: Emitter<LifecycleState>;
};

declare global {
  interface Window {
    simulatedPhone?: Phone;
  }
}

export const DEFAULT_FREE_BYTES = 48e9;

function createPhone(): Phone {
  const stateChanges = createEmitter<Partial<PhoneState>>();
  let state: PhoneState = {
    permissions: { camera: "granted", microphone: "granted", gallery: "granted" },
    freeBytes: DEFAULT_FREE_BYTES,
    isStoragePaused: false,
    queryFault: null,
    isGalleryOffloaded: false,
    speechAvailability: "available",
    isSpeaking: false,
    isInCall: false,
    shouldFailNextExport: false,
    areSettingsRequested: false,
    orientationMode: "portrait",
    incomingUris: [],
    clipboardText: null,
    lastShare: null,
  };

  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      stateChanges.emit(changes);
    },
    stateChanges,
    speechResults: createEmitter(),
    lifecycleChanges: createEmitter(),
  };
}

hostWindow.simulatedPhone ??= createPhone();

/** The device state. The panel and the stand-ins inside the phone frame share one instance. */
export const phone = hostWindow.simulatedPhone;

export function waitForPhoneState(predicate: (state: PhoneState) => boolean): Promise<void> {
  if (predicate(phone.getState())) return Promise.resolve();

  return new Promise((resolve) => {
    const unsubscribe = phone.stateChanges.subscribe(() => {
      if (!predicate(phone.getState())) return;
      unsubscribe();
      resolve();
    });
  });
}
