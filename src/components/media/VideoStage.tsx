import { type VideoPlayer, VideoView } from "expo-video";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { type StageGestureOptions, useStageGesture } from "./useStageGesture";
import type { VideoViewport } from "./useVideoViewport";

type VideoStageProps = StageGestureOptions & {
  player: VideoPlayer;
  viewport: VideoViewport;
  isMirrored: boolean;
  /** Drawn over the frame and zoomed with it, but not mirrored, so that text stays readable. */
  children?: ReactNode;
};

export function VideoStage({
  player,
  viewport,
  isMirrored,
  children,
  ...gestureOptions
}: VideoStageProps): ReactElement {
  const { frame, zoom, onLayout } = viewport;
  const gesture = useStageGesture(viewport, gestureOptions);
  const frameStyle = { left: frame.x, top: frame.y, width: frame.width, height: frame.height };
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = zoom.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View testID="video-stage" collapsable={false} style={styles.stage} onLayout={onLayout}>
        <Animated.View testID="video-frame" style={[styles.frame, frameStyle, zoomStyle]}>
          <View testID="video-surface" style={[styles.surface, isMirrored && styles.mirrored]}>
            {/* Android's default SurfaceView ignores transforms. */}
            <VideoView
              player={player}
              surfaceType="textureView"
              contentFit="contain"
              nativeControls={false}
              allowsVideoFrameAnalysis={false}
              style={styles.surface}
            />
          </View>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  frame: { position: "absolute", pointerEvents: "none" },
  surface: { width: "100%", height: "100%" },
  mirrored: { transform: [{ scaleX: -1 }] },
});
