import type { VideoPlayer } from "expo-video";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DrawingLayer } from "@/components/media/DrawingLayer";
import { useVideoViewport, type VideoViewport } from "@/components/media/useVideoViewport";
import { VideoStage } from "@/components/media/VideoStage";
import { findMarkerWithVisibleDrawing } from "@/domain/markerNavigation";
import { spacing } from "@/theme";

import type { PlayerLayout } from "../hooks/usePlayerLayout";
import { usePlaybackSelector, useReview } from "../hooks/useReview";
import { getLandscapePlacement, getPortraitPlacement, PANEL_CLEARANCE } from "../panelPlacement";
import { NotesPanel } from "./NotesPanel";
import { StageBadges } from "./StageBadges";
import { StageStatus } from "./StageStatus";

type PlayerStageProps = {
  player: VideoPlayer;
  layout: PlayerLayout;
  isListOpen: boolean;
  onTap: () => void;
};

function MarkerDrawing({
  viewport: { frame, zoomScale },
}: {
  viewport: VideoViewport;
}): ReactElement | null {
  const { video, filter } = useReview();
  const marker = usePlaybackSelector(({ positionMs, status }) =>
    findMarkerWithVisibleDrawing(filter.markers, positionMs, status === "playing"),
  );
  if (!marker) return null;

  return (
    <DrawingLayer
      drawing={marker.drawing}
      width={frame.width}
      height={frame.height}
      isMirrored={video.isMirrored}
      zoomScale={zoomScale}
    />
  );
}

export function PlayerStage({
  player,
  layout: { isLandscape, isCompact, margins },
  isListOpen,
  onTap,
}: PlayerStageProps): ReactElement {
  const { video } = useReview();
  const viewport = useVideoViewport(video, isLandscape ? 0 : PANEL_CLEARANCE);
  const { stageSize, frame } = viewport;
  const placement = isLandscape
    ? getLandscapePlacement(stageSize, margins)
    : getPortraitPlacement(stageSize, frame);

  return (
    <View style={styles.stage}>
      <VideoStage player={player} viewport={viewport} isMirrored={video.isMirrored} onTap={onTap}>
        <MarkerDrawing viewport={viewport} />
      </VideoStage>
      <StageStatus frame={frame} />
      {!isLandscape && !isListOpen && (
        <StageBadges
          areToolsHidden={isCompact}
          style={[styles.badges, { top: frame.y + spacing.sm }]}
        />
      )}
      <NotesPanel placement={placement} isHidden={isListOpen} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  badges: { position: "absolute", left: spacing.sm },
});
