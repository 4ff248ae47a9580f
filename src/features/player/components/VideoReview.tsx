import { useVideoPlayer } from "expo-video";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";

import type { Video } from "@/domain/video";
import { useServices } from "@/store/hooks";
import { useMarkers } from "@/store/markers/useMarkers";
import { getPlaybackUri } from "@/store/videos/videoUris";

import { useMarkerActions } from "../hooks/useMarkerActions";
import { useMarkerNavigation } from "../hooks/useMarkerNavigation";
import { usePlayback } from "../hooks/usePlayback";
import { ReviewContext } from "../hooks/useReview";
import { useStudentFilter } from "../hooks/useStudentFilter";
import { ReviewLayout } from "./ReviewLayout";

type VideoReviewProps = {
  video: Video;
  initialMarkerId: string | undefined;
  initialStudentId: string | undefined;
  /** Takes precedence over `initialMarkerId` if it is positive. */
  resumePositionMs: number;
  onFailure: (positionMs: number) => void;
};

/** Owns the player of an available video, and provides it to the layout through `useReview`. */
export function VideoReview({
  video,
  initialMarkerId,
  initialStudentId,
  resumePositionMs,
  onFailure,
}: VideoReviewProps): ReactElement {
  const { fileStorage } = useServices();
  // Read once: a new source, such as the finished gallery copy, would restart playback.
  const [sourceUri] = useState(() => getPlaybackUri(video, fileStorage));
  const player = useVideoPlayer(sourceUri);
  const playback = usePlayback(player, video.durationMs, onFailure);
  const allMarkers = useMarkers(video.id);
  const filter = useStudentFilter(allMarkers, initialStudentId);
  const markerNavigation = useMarkerNavigation(playback, filter.markers, video.durationMs);
  const { jumpToMarker, jumpToMarkerFrame } = markerNavigation;
  const markerActions = useMarkerActions({
    videoId: video.id,
    playback,
    filter,
    jumpToMarkerFrame,
  });

  const seekToInitialPosition = useEffectEvent(() => {
    const marker = allMarkers.find(({ id }) => id === initialMarkerId);
    if (resumePositionMs > 0) playback.seekTo(resumePositionMs);
    else if (marker) jumpToMarker(marker);
  });
  useEffect(() => {
    seekToInitialPosition();
  }, []);

  return (
    <ReviewContext
      value={{ video, playback, allMarkers, filter, ...markerNavigation, ...markerActions }}
    >
      <ReviewLayout player={player} />
    </ReviewContext>
  );
}
