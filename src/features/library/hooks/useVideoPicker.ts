import { useEffect, useEffectEvent, useState } from "react";

import { getErrorCode } from "@/lib/CodedError";
import { logError } from "@/lib/logError";
import { VIDEO_FILE_ERROR_CODES } from "@/media/VideoFileError";
import { useAppDispatch, useServices } from "@/store/hooks";
import { type PickedFile, pickVideoFile } from "@/store/library/pickedFileThunks";
import { durations } from "@/theme";

const FAILURE_CODES = [...VIDEO_FILE_ERROR_CODES, "storageFull"] as const;

type VideoPickerHandlers = {
  onPick: (file: PickedFile, signal: AbortSignal) => Promise<void>;
  onCancel: () => void;
};

export type VideoPicker = {
  /** Null while an attempt is running. */
  failureCode: (typeof FAILURE_CODES)[number] | "unknown" | null;
  pickAgain: () => void;
  reportFailure: (error: unknown) => void;
};

/** Opens the gallery picker on mount. A file that arrives after unmounting is discarded. */
export function useVideoPicker({ onPick, onCancel }: VideoPickerHandlers): VideoPicker {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failureCode, setFailureCode] = useState<VideoPicker["failureCode"]>(null);

  function reportFailure(error: unknown): void {
    const code = getErrorCode(error, FAILURE_CODES);
    if (code === "unknown") logError("useVideoPicker", error);
    device.playHaptic("error");
    setFailureCode(code);
  }

  function pickAgain(): void {
    setFailureCode(null);
    setAttemptIndex(attemptIndex + 1);
  }

  const runAttempt = useEffectEvent(async (signal: AbortSignal) => {
    const allowScreenSleep = device.keepScreenAwake();
    try {
      const file = await dispatch(pickVideoFile(signal));
      if (file) await onPick(file, signal);
      else onCancel();
    } catch (error) {
      if (!signal.aborted) reportFailure(error);
    }
    allowScreenSleep();
  });

  useEffect(() => {
    const controller = new AbortController();
    // iOS cannot present the picker while the modal of this route is being presented.
    const timeoutId = setTimeout(() => void runAttempt(controller.signal), durations.normalMs);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [attemptIndex]);

  return { failureCode, pickAgain, reportFailure };
}
