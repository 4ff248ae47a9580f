import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from "react-native-reanimated";

import { convertTimeToX } from "@/domain/timeline";
import { createThemedStyles, radii, shadows } from "@/theme";

import { usePlaybackSelector, useReview } from "../hooks/useReview";
import { useTimelineGesture } from "../hooks/useTimelineGesture";
import { TRACK_AREA_HEIGHT, TRACK_CENTER_Y, TRACK_INSET } from "../timelineMetrics";
import { TimeTooltip } from "./TimeTooltip";
import { TimelineMarks } from "./TimelineMarks";

const TRACK_HEIGHT = 4;
const SCRUBBED_TRACK_HEIGHT = 6;
const THUMB_SIZE = 18;

export function TimelineTrack(): ReactElement {
  const styles = useStyles();
  const { video, playback } = useReview();
  const [width, setWidth] = useState(0);
  const scale = { width, durationMs: video.durationMs };
  const { gesture, scrubTimeMs } = useTimelineGesture(scale);
  const isScrubbing = usePlaybackSelector((state) => state.isScrubbing);

  const positionMs = useSharedValue(playback.getState().positionMs);
  useEffect(
    () => playback.subscribe(() => positionMs.set(playback.getState().positionMs)),
    [playback, positionMs],
  );

  const thumbX = useDerivedValue(() =>
    convertTimeToX(scrubTimeMs.get() ?? positionMs.get(), scale),
  );
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbX.get() }] }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.touchArea}>
        <View
          testID="timeline-track"
          style={styles.content}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && <TimelineMarks width={width} />}
          <View style={[styles.track, isScrubbing && styles.scrubbedTrack]}>
            <Animated.View style={[styles.progress, thumbStyle]} />
          </View>
          <Animated.View style={[styles.thumb, thumbStyle]} />
          {isScrubbing && <TimeTooltip centerX={thumbX} trackWidth={width} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: { height: TRACK_AREA_HEIGHT, paddingHorizontal: TRACK_INSET },
  content: { flex: 1, pointerEvents: "none" },
  track: {
    top: TRACK_CENTER_Y - TRACK_HEIGHT / 2,
    height: TRACK_HEIGHT,
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.stageTrack,
  },
  scrubbedTrack: { top: TRACK_CENTER_Y - SCRUBBED_TRACK_HEIGHT / 2, height: SCRUBBED_TRACK_HEIGHT },
  // It slides in from the left, because a transform needs no layout pass.
  progress: { flex: 1, left: "-100%", backgroundColor: colors.onStage },
  thumb: {
    position: "absolute",
    top: TRACK_CENTER_Y - THUMB_SIZE / 2,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onStage,
    boxShadow: shadows.sm,
  },
}));
