import { type ReactElement, useState } from "react";

import { useAppSelector } from "@/store/hooks";
import { selectVideoAvailability } from "@/store/videos/videoFilesSlice";
import { selectVideo } from "@/store/videos/videosSlice";

import { LoadFailure } from "../components/LoadFailure";
import { PlayerSkeleton } from "../components/PlayerSkeleton";
import { UnavailableVideo } from "../components/UnavailableVideo";
import { VideoReview } from "../components/VideoReview";
import { useVideoLoader } from "../hooks/useVideoLoader";

type PlayerScreenProps = ReactNavigation.ScreenProps<"Player">;

function PlayerContent({
  videoId,
  markerId,
  studentId,
}: PlayerScreenProps["route"]["params"]): ReactElement {
  const { status, reloadVideo } = useVideoLoader(videoId);
  const video = useAppSelector((state) => selectVideo(state, videoId));
  const availability = useAppSelector((state) => selectVideoAvailability(state, videoId));
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const [resumePositionMs, setResumePositionMs] = useState(0);

  function handlePlaybackFailure(positionMs: number): void {
    setHasPlaybackFailed(true);
    setResumePositionMs(positionMs);
    // The cause may be a file that was deleted, which has its own state.
    reloadVideo();
  }

  // An unavailable file explains the failure, so the video plays again once the file is back.
  if (hasPlaybackFailed && availability !== "available") setHasPlaybackFailed(false);

  if (status === "failed") return <LoadFailure onRetry={reloadVideo} />;
  // A deleted video leaves the store while its screen is still closing.
  if (status === "loading" || !video) return <PlayerSkeleton />;

  if (availability !== "available" || hasPlaybackFailed) {
    return (
      <UnavailableVideo
        video={video}
        reason={availability === "available" ? "playbackFailed" : (availability ?? "missing")}
        onRetry={() => setHasPlaybackFailed(false)}
      />
    );
  }

  return (
    <VideoReview
      video={video}
      initialMarkerId={markerId}
      initialStudentId={studentId}
      resumePositionMs={resumePositionMs}
      onFailure={handlePlaybackFailure}
    />
  );
}

export function PlayerScreen({ route: { params } }: PlayerScreenProps): ReactElement {
  // Navigating to Player from Player changes the params of the same route.
  return <PlayerContent key={[params.videoId, params.markerId].join()} {...params} />;
}
