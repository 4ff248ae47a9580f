import { type ReactElement, useEffect } from "react";

import { Screen } from "@/components/ui/Screen";
import { useAppSelector } from "@/store/hooks";
import type { RecorderSession } from "@/store/recorder/recorderSession";
import { selectCameraStatus, selectRecording } from "@/store/recorder/recorderSlice";

import { BackGuard } from "../components/BackGuard";
import { CameraStage } from "../components/CameraStage";
import {
  CameraDeniedMessage,
  CameraFailedMessage,
  PermissionRequestMessage,
  SaveFailedMessage,
} from "../components/RecorderMessages";
import { useMarkerToasts } from "../hooks/useMarkerToasts";
import { useRecorderSession } from "../hooks/useRecorderSession";

function RecorderContent({ session }: { session: RecorderSession }): ReactElement {
  const cameraStatus = useAppSelector(selectCameraStatus);
  const { phase } = useAppSelector(selectRecording);
  if (phase === "saveFailed") return <SaveFailedMessage onRetry={session.retrySave} />;

  switch (cameraStatus) {
    case "checking":
      return <Screen background="stage" />;
    case "prompting":
      return <PermissionRequestMessage />;
    case "denied":
      return <CameraDeniedMessage />;
    case "failed":
      return <CameraFailedMessage onRetry={session.restartCamera} />;
    case "starting":
    case "ready":
      return <CameraStage session={session} />;
  }
}

export function RecorderScreen({
  navigation,
}: ReactNavigation.ScreenProps<"Recorder">): ReactElement {
  const session = useRecorderSession();
  const recording = useAppSelector(selectRecording);
  useMarkerToasts();

  useEffect(() => {
    if (recording.phase === "saved") navigation.replace("Player", { videoId: recording.videoId });
  }, [navigation, recording]);

  return (
    <>
      <RecorderContent session={session} />
      <BackGuard onStop={() => session.stopRecording(null)} />
    </>
  );
}
