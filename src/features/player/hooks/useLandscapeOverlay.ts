import { useEffect, useState } from "react";

import { usePlaybackSelector } from "./useReview";

const HIDE_DELAY_MS = 3000;

type Popover = "volume" | "tools";

/** An open popover keeps the controls visible. */
type OverlayMode = "hidden" | "visible" | Popover;

export type LandscapeOverlay = {
  isVisible: boolean;
  popover: Popover | null;
  togglePopover: (popover: Popover) => void;
  restartHideDelay: () => void;
  /** Closes an open popover; otherwise shows or hides the controls. */
  handleStageTap: () => void;
};

/** The visibility of the landscape controls, which fade after `HIDE_DELAY_MS` of playback. */
export function useLandscapeOverlay(isEnabled: boolean): LandscapeOverlay {
  const [mode, setMode] = useState<OverlayMode>("visible");
  const [delayRestartCount, setDelayRestartCount] = useState(0);
  const isAutoHiding = usePlaybackSelector(
    ({ status, isScrubbing }) => isEnabled && status === "playing" && !isScrubbing,
  );

  useEffect(() => {
    if (!isAutoHiding || mode !== "visible") return undefined;
    const timeoutId = setTimeout(() => setMode("hidden"), HIDE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isAutoHiding, mode, delayRestartCount]);

  // The controls return when playback pauses or ends.
  const [wasAutoHiding, setWasAutoHiding] = useState(isAutoHiding);
  if (wasAutoHiding !== isAutoHiding) {
    setWasAutoHiding(isAutoHiding);
    if (mode === "hidden") setMode("visible");
  }

  return {
    isVisible: !isEnabled || mode !== "hidden",
    popover: mode === "hidden" || mode === "visible" ? null : mode,
    togglePopover: (popover) => setMode(mode === popover ? "visible" : popover),
    restartHideDelay: () => setDelayRestartCount((count) => count + 1),
    handleStageTap: () => setMode(mode === "visible" ? "hidden" : "visible"),
  };
}
