import { useCallback, useEffect, useEffectEvent, useMemo, useState } from "react";
import { Keyboard } from "react-native";

import { durations } from "@/theme";

export type SheetController = {
  isClosing: boolean;
  /** Animates the sheet out, then calls `onClosed`. */
  close: () => void;
  /** Like `close`, and calls `action` after `onClosed`. Calls made while closing are ignored. */
  closeThen: (action: () => void) => void;
};

type CloseRequest = { action?: () => void };

export const SHEET_CLOSE_DURATION_MS = durations.normalMs;

/** Returns the controller of one `Sheet`. `onClosed` must unmount that sheet. */
export function useSheet(onClosed: () => void): SheetController {
  const [closeRequest, setCloseRequest] = useState<CloseRequest | null>(null);

  const finishClosing = useEffectEvent(({ action }: CloseRequest) => {
    setCloseRequest(null);
    onClosed();
    action?.();
  });

  useEffect(() => {
    if (!closeRequest) return undefined;
    Keyboard.dismiss();
    const timeoutId = setTimeout(() => finishClosing(closeRequest), SHEET_CLOSE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [closeRequest]);

  const close = useCallback(() => setCloseRequest((current) => current ?? {}), []);
  const closeThen = useCallback(
    (action: () => void) => setCloseRequest((current) => current ?? { action }),
    [],
  );

  const isClosing = closeRequest !== null;
  return useMemo(() => ({ isClosing, close, closeThen }), [isClosing, close, closeThen]);
}
