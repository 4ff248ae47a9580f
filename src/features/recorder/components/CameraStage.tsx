import type { ReactElement } from "react";

import { Screen } from "@/components/ui/Screen";
import { useIsLandscape } from "@/components/ui/useIsLandscape";
import { useAppSelector } from "@/store/hooks";
import type { RecorderSession } from "@/store/recorder/recorderSession";
import { selectRecording } from "@/store/recorder/recorderSlice";

import { useCameraOptions } from "../hooks/useCameraOptions";
import { CameraPreview } from "./CameraPreview";
import { EdgeGradients } from "./EdgeGradients";
import { GridOverlay } from "./GridOverlay";
import { MarkerFlash } from "./MarkerFlash";
import { ReadyControls } from "./ReadyControls";
import { RecordingControls } from "./RecordingControls";
import { SavingOverlay } from "./SavingOverlay";

export function CameraStage({ session }: { session: RecorderSession }): ReactElement {
  const options = useCameraOptions();
  const recording = useAppSelector(selectRecording);
  const isLandscape = useIsLandscape();
  const controlProps = { session, options, isLandscape };
  const { phase } = recording;

  return (
    <Screen background="stage" edges={[]}>
      <CameraPreview session={session} options={options} />
      {!isLandscape && <EdgeGradients />}
      {options.isGridOn && <GridOverlay />}
      <MarkerFlash />
      {(phase === "idle" || phase === "starting") && <ReadyControls {...controlProps} />}
      {phase === "recording" && <RecordingControls {...controlProps} videoId={recording.videoId} />}
      {(phase === "saving" || phase === "saved") && <SavingOverlay />}
    </Screen>
  );
}
