import type { ReactElement } from "react";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";

import { TimeText } from "@/components/ui/TimeText";
import { formatTimecode } from "@/domain/timecode";
import { clamp } from "@/lib/clamp";
import { createThemedStyles, radii, shadows, spacing } from "@/theme";

import { usePlaybackSelector } from "../hooks/useReview";

const BUBBLE_WIDTH = 96;

type TimeBubbleProps = { centerX: DerivedValue<number>; trackWidth: number };

/** Shows the scrubbed time above the finger. */
export function TimeBubble({ centerX, trackWidth }: TimeBubbleProps): ReactElement {
  const styles = useStyles();
  const timecode = usePlaybackSelector(({ positionMs }) => formatTimecode(positionMs));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(centerX.get() - BUBBLE_WIDTH / 2, 0, trackWidth - BUBBLE_WIDTH) },
    ],
  }));

  return (
    <Animated.View testID="time-bubble" style={[styles.bubble, positionStyle]}>
      <TimeText text={timecode} variant="button" color="stageSolid" />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    position: "absolute",
    bottom: "100%",
    left: 0,
    alignItems: "center",
    minWidth: BUBBLE_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.onStage,
    boxShadow: shadows.lg,
  },
}));
