import VideoOffIcon from "@hugeicons/core-free-icons/VideoOffIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { DrawingLayer } from "@/components/media/DrawingLayer";
import { useVideoViewport } from "@/components/media/useVideoViewport";
import { VideoStage } from "@/components/media/VideoStage";
import { FailureState } from "@/components/ui/FailureState";
import { Skeleton } from "@/components/ui/Skeleton";
import { type EditorEvent, type EditorState, getDraftShape } from "@/domain/drawingEditor";
import type { Video } from "@/domain/video";
import { useTheme } from "@/theme";

import { useDrawGesture } from "../hooks/useDrawGesture";
import { usePausedFrame } from "../hooks/usePausedFrame";
import { DrawingHint } from "./DrawingHint";

type DrawingCanvasProps = {
  video: Video;
  timeMs: number;
  editor: EditorState;
  onEvent: (event: EditorEvent) => void;
  onRetry: () => void;
};

export function DrawingCanvas({
  video,
  timeMs,
  editor,
  onEvent,
  onRetry,
}: DrawingCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isMirrored } = video;
  const { player, hasLoaded, hasFailed } = usePausedFrame(video, timeMs);
  const viewport = useVideoViewport(video);
  const drawGesture = useDrawGesture(viewport, isMirrored, onEvent);

  if (hasFailed) {
    return (
      <FailureState
        icon={VideoOffIcon}
        title={t("drawing.loadFailed.title")}
        message={t("drawing.loadFailed.message")}
        onRetry={onRetry}
      />
    );
  }

  const { x, y, width, height } = viewport.frame;
  const layerProps = { width, height, isMirrored, zoomScale: viewport.zoomScale };
  const draftShape = getDraftShape(editor);

  return (
    <View style={styles.canvas}>
      <VideoStage
        player={player}
        viewport={viewport}
        isMirrored={isMirrored}
        oneFingerGesture={drawGesture}
      >
        <DrawingLayer drawing={editor.drawing} {...layerProps} />
        {/* The draft has its own layer so that a drag does not render the finished shapes again. */}
        {draftShape && <DrawingLayer drawing={[draftShape]} {...layerProps} />}
      </VideoStage>
      {hasLoaded ? (
        <DrawingHint editor={editor} />
      ) : (
        <View style={[styles.loading, { left: x, top: y, width, height }]}>
          <Skeleton height={height} radius={0} style={StyleSheet.absoluteFill} />
          <ActivityIndicator aria-label={t("drawing.loading")} color={colors.onStage} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  loading: { position: "absolute", alignItems: "center", justifyContent: "center" },
});
