import type { VideoPlayer } from "expo-video";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/ui/Screen";
import { spacing } from "@/theme";

import { useLandscapeOverlay } from "../hooks/useLandscapeOverlay";
import { usePlayerLayout } from "../hooks/usePlayerLayout";
import { useReview } from "../hooks/useReview";
import { LandscapeControls } from "./LandscapeControls";
import { MarkerListSheet } from "./MarkerListSheet";
import { PlayerHeader } from "./PlayerHeader";
import { PlayerStage } from "./PlayerStage";
import { PortraitDock } from "./PortraitDock";
import { VideoBanner } from "./VideoBanner";

/** One tree serves both orientations, so that a rotation does not remount the video view. */
export function ReviewLayout({ player }: { player: VideoPlayer }): ReactElement {
  const { video, playback, filter } = useReview();
  const layout = usePlayerLayout(video);
  const { isLandscape, markerListHeight } = layout;
  const [isListOpen, setIsListOpen] = useState(false);
  const overlay = useLandscapeOverlay(isLandscape && !isListOpen);
  const [isGalleryFailureDismissed, setIsGalleryFailureDismissed] = useState(false);
  const banner = (
    <VideoBanner
      isGalleryFailureDismissed={isGalleryFailureDismissed}
      onDismissGalleryFailure={() => setIsGalleryFailureDismissed(true)}
      style={!isLandscape && styles.banner}
    />
  );

  return (
    <>
      <Screen background="stage" edges={isLandscape ? [] : ["top"]}>
        {!isLandscape && <PlayerHeader video={video} studentId={filter.student?.id} />}
        {!isLandscape && !isListOpen && banner}
        <PlayerStage
          player={player}
          layout={layout}
          isListOpen={isListOpen}
          onTap={isLandscape ? overlay.handleStageTap : playback.togglePlaying}
        />
        {isLandscape ? (
          <LandscapeControls
            overlay={overlay}
            margins={layout.margins}
            banner={banner}
            onOpenList={() => setIsListOpen(true)}
          />
        ) : (
          <View style={[styles.dockArea, isListOpen && { height: markerListHeight + spacing.sm }]}>
            <PortraitDock isCompact={layout.isCompact} onOpenList={() => setIsListOpen(true)} />
          </View>
        )}
      </Screen>
      {isListOpen && (
        <MarkerListSheet
          height={markerListHeight}
          isCoveringVideo={isLandscape}
          onClosed={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  dockArea: { justifyContent: "flex-end" },
});
