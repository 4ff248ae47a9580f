import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { findCurrentMarker } from "@/domain/markerNavigation";
import { convertTimeToX, getTickPositions, TICK_WIDTH } from "@/domain/timeline";
import { createThemedStyles, radii, useTheme } from "@/theme";

import { usePlaybackSelector, useReview } from "../hooks/useReview";
import { TICK_BOTTOM_Y, TRACK_CENTER_Y } from "../timelineMetrics";

const TICK_HEIGHT = 11;
const ACTIVE_TICK_WIDTH = 6;
const ACTIVE_TICK_HEIGHT = 20;
const LOOP_HEIGHT = 12;
/** Wider than the thumb: on a 90-minute timeline, a loop is less than one point long. */
const MIN_LOOP_WIDTH = 30;

/** One path for all ticks, so that the view count does not depend on the marker count. */
function buildTickPath(positions: readonly number[]): string {
  const top = TICK_BOTTOM_Y - TICK_HEIGHT + TICK_WIDTH / 2;
  return positions.map((x) => `M${x.toFixed(2)} ${top}v${TICK_HEIGHT - TICK_WIDTH}`).join("");
}

function getLoopStyle(startX: number, endX: number): { left: number; width: number } {
  const width = Math.max(endX - startX, MIN_LOOP_WIDTH);
  return { left: (startX + endX - width) / 2, width };
}

/** Draws the ticks, the current marker's tick and the loop range for a track of `width`. */
export function TimelineMarks({ width }: { width: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { video, filter } = useReview();
  const scale = { width, durationMs: video.durationMs };
  const tickPath = buildTickPath(getTickPositions(filter.markers, scale));
  const currentMarker = usePlaybackSelector((state) => findCurrentMarker(filter.markers, state));
  const loop = usePlaybackSelector((state) => state.loop);
  const canvasWidth = width + 2 * TICK_WIDTH;

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width={canvasWidth}
        height={TICK_BOTTOM_Y}
        viewBox={`${-TICK_WIDTH} 0 ${canvasWidth} ${TICK_BOTTOM_Y}`}
        style={styles.canvas}
      >
        <Path
          testID="timeline-ticks"
          d={tickPath}
          stroke={colors.marker}
          strokeWidth={TICK_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
      {currentMarker && (
        <View style={[styles.activeTick, { left: convertTimeToX(currentMarker.timeMs, scale) }]} />
      )}
      {loop && (
        <View
          testID="timeline-loop"
          style={[
            styles.loop,
            getLoopStyle(convertTimeToX(loop.startMs, scale), convertTimeToX(loop.endMs, scale)),
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { position: "absolute", left: -TICK_WIDTH },
  activeTick: {
    position: "absolute",
    top: TICK_BOTTOM_Y - ACTIVE_TICK_HEIGHT,
    width: ACTIVE_TICK_WIDTH,
    height: ACTIVE_TICK_HEIGHT,
    marginLeft: -ACTIVE_TICK_WIDTH / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.marker,
    // Separates the tick from its neighbors on a dense timeline.
    boxShadow: `0 0 0 2px ${colors.dock}`,
  },
  loop: {
    position: "absolute",
    top: TRACK_CENTER_Y - LOOP_HEIGHT / 2,
    height: LOOP_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.loopRange,
  },
}));
