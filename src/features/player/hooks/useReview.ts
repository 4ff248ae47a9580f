import { createContext, use, useSyncExternalStore } from "react";

import type { NumberedMarker } from "@/domain/marker";
import type { PlaybackState } from "@/domain/playback";
import type { Video } from "@/domain/video";

import type { PlaybackController } from "../playback/playbackController";
import type { MarkerActions } from "./useMarkerActions";
import type { MarkerNavigation } from "./useMarkerNavigation";
import type { StudentFilter } from "./useStudentFilter";

/** The state and actions that the Player's components share. None changes during playback. */
type Review = MarkerActions &
  MarkerNavigation & {
    video: Video;
    playback: PlaybackController;
    allMarkers: readonly NumberedMarker[];
    filter: StudentFilter;
  };

export const ReviewContext = createContext<Review | null>(null);

export function useReview(): Review {
  const review = use(ReviewContext);
  if (!review) throw new Error("useReview requires a ReviewContext provider");
  return review;
}

/** Renders the caller only when the result of `select` changes, by `Object.is`. */
export function usePlaybackSelector<Value>(select: (state: PlaybackState) => Value): Value {
  const { playback } = useReview();
  return useSyncExternalStore(playback.subscribe, () => select(playback.getState()));
}
