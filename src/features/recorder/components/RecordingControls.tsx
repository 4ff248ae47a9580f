import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Pill } from "@/components/ui/Pill";
import type { RecorderSession } from "@/store/recorder/recorderSession";
import { spacing } from "@/theme";

import type { CameraOptions } from "../hooks/useCameraOptions";
import { GridButton, TorchButton, ZoomButton } from "./CameraButtons";
import { LandscapeLayout, PortraitLayout } from "./ControlLayouts";
import { ElapsedTime } from "./ElapsedTime";
import { MarkButton } from "./MarkButton";
import { Notices } from "./Notices";
import { StopButton } from "./ShutterButtons";
import { VoiceIndicator } from "./VoiceIndicator";

type RecordingControlsProps = {
  session: RecorderSession;
  options: CameraOptions;
  videoId: string;
  isLandscape: boolean;
};

export function RecordingControls({
  session,
  options,
  videoId,
  isLandscape,
}: RecordingControlsProps): ReactElement {
  const { t } = useTranslation();
  const resolutionLabel = t(`recorder.resolutions.${options.resolution}`);
  const elapsedTime = <ElapsedTime getElapsedMs={session.getElapsedMs} />;
  const commonSlots = {
    notices: <Notices session={session} resolution={options.resolution} />,
    shutter: <StopButton session={session} />,
    bottomEnd: <MarkButton videoId={videoId} onPress={session.addTapMarker} />,
  };

  if (isLandscape) {
    return (
      <LandscapeLayout
        {...commonSlots}
        topStart={
          <>
            {elapsedTime}
            <VoiceIndicator />
          </>
        }
        topEnd={
          <Pill
            label={resolutionLabel}
            tone="overVideo"
            size="medium"
            style={styles.resolutionAboveShutter}
          />
        }
        bottomStart={
          <View style={styles.column}>
            <GridButton options={options} />
            <TorchButton options={options} />
            <ZoomButton options={options} />
          </View>
        }
      />
    );
  }

  return (
    <PortraitLayout
      {...commonSlots}
      topStart={<VoiceIndicator />}
      topCenter={elapsedTime}
      topEnd={
        <View style={styles.column}>
          <TorchButton options={options} />
          <GridButton options={options} />
        </View>
      }
      bottomStart={
        <>
          <ZoomButton options={options} />
          <Pill label={resolutionLabel} tone="overVideo" style={styles.resolutionBelowZoom} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "center", gap: spacing.sm },
  resolutionAboveShutter: { marginRight: spacing.lg },
  resolutionBelowZoom: { position: "absolute", bottom: 0 },
});
