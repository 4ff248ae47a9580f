import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import type { NumberedMarker } from "@/domain/marker";
import {
  findCurrentMarker,
  findNextMarker,
  findPreviousMarker,
  getJumpRange,
  getLoopRange,
  isPositionInRange,
} from "@/domain/markerNavigation";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settings/settingsSlice";

import { getMarkerAccessibilityLabel } from "../markerText";
import type { PlaybackController } from "../playback/playbackController";

export type MarkerNavigation = {
  /** Keeps the play state, applies the lead-in if it is on, and moves a running loop. */
  jumpToMarker: (marker: NumberedMarker) => void;
  /** Like `jumpToMarker`, without the lead-in. */
  jumpToMarkerFrame: (marker: NumberedMarker) => void;
  playMarker: (marker: NumberedMarker) => void;
  jumpToPreviousMarker: () => void;
  jumpToNextMarker: () => void;
  skipBack: () => void;
  skipForward: () => void;
  /** A loop starts `leadInSec` before its marker even while the lead-in toggle is off. */
  toggleLoop: () => void;
};

export function useMarkerNavigation(
  playback: PlaybackController,
  markers: readonly NumberedMarker[],
  durationMs: number,
): MarkerNavigation {
  const { t } = useTranslation();
  const { leadInEnabled, leadInSec, skipSec } = useAppSelector(selectSettings);
  const leadInMs = leadInSec * 1000;

  useEffect(() => {
    const { jump, loop, positionMs } = playback.getState();

    // The playhead follows a time edit of the active marker, from which Prev and Next step.
    const jumpMarker = markers.find(({ id }) => id === jump?.markerId);
    if (jump && jumpMarker && isPositionInRange(positionMs, jump)) {
      const editedJump = getJumpRange(jumpMarker, 0, durationMs);
      if (editedJump.endMs !== jump.endMs) playback.jumpTo(editedJump);
    }

    // The loop follows an edit of its marker, and ends if the marker is deleted or filtered out.
    if (loop) {
      const loopMarker = markers.find(({ id }) => id === loop.markerId);
      playback.setLoop(loopMarker ? getLoopRange(loopMarker, leadInMs, durationMs) : null);
    }
  }, [playback, markers, leadInMs, durationMs]);

  function jumpWithLeadIn(marker: NumberedMarker, jumpLeadInMs: number): void {
    const isLooping = playback.getState().loop !== null;
    playback.jumpTo(getJumpRange(marker, jumpLeadInMs, durationMs));
    if (isLooping) playback.setLoop(getLoopRange(marker, leadInMs, durationMs));
  }

  function jumpToMarker(marker: NumberedMarker): void {
    jumpWithLeadIn(marker, leadInEnabled ? leadInMs : 0);
  }

  function playMarker(marker: NumberedMarker): void {
    jumpToMarker(marker);
    playback.play();
  }

  function stepToMarker(marker: NumberedMarker | undefined): void {
    if (!marker) return;
    jumpToMarker(marker);
    // Focus stays on the button, so a screen reader would not read the notes panel.
    AccessibilityInfo.announceForAccessibility(getMarkerAccessibilityLabel(marker, t));
  }

  function skipSeconds(offsetSec: number): void {
    playback.seekTo(playback.getState().positionMs + offsetSec * 1000);
  }

  function toggleLoop(): void {
    const state = playback.getState();
    const marker = findCurrentMarker(markers, state) ?? markers[0];
    playback.setLoop(marker && !state.loop ? getLoopRange(marker, leadInMs, durationMs) : null);
  }

  return {
    jumpToMarker,
    jumpToMarkerFrame: (marker) => jumpWithLeadIn(marker, 0),
    playMarker,
    jumpToPreviousMarker: () => stepToMarker(findPreviousMarker(markers, playback.getState())),
    jumpToNextMarker: () => stepToMarker(findNextMarker(markers, playback.getState())),
    skipBack: () => skipSeconds(-skipSec),
    skipForward: () => skipSeconds(skipSec),
    toggleLoop,
  };
}
