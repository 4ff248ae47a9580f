import { useEffect, useState } from "react";

import { usePlaybackSelector } from "./useReview";

const HIDE_DELAY_MS = 3000;

type Popover = "volume" | "tools";

/** An open popover keeps the controls visible. A new object restarts the delay. */
type OverlayState = { mode: "hidden" | "visible" | Popover };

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
  const [state, setState] = useState<OverlayState>({ mode: "visible" });
  const isAutoHiding = usePlaybackSelector(
    ({ status, isScrubbing }) => isEnabled && status === "playing" && !isScrubbing,
  );
  const { mode } = state;

  useEffect(() => {
    if (!isAutoHiding || state.mode !== "visible") return undefined;
    const timeoutId = setTimeout(() => setState({ mode: "hidden" }), HIDE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isAutoHiding, state]);

  // The controls return when playback pauses or ends.
  const [wasAutoHiding, setWasAutoHiding] = useState(isAutoHiding);
  if (wasAutoHiding !== isAutoHiding) {
    setWasAutoHiding(isAutoHiding);
    if (mode === "hidden") setState({ mode: "visible" });
  }

  return {
    isVisible: !isEnabled || mode !== "hidden",
    popover: mode === "hidden" || mode === "visible" ? null : mode,
    togglePopover: (popover) => setState({ mode: mode === popover ? "visible" : popover }),
    restartHideDelay: () => setState((current) => ({ ...current })),
    handleStageTap: () => setState({ mode: mode === "visible" ? "hidden" : "visible" }),
  };
}
