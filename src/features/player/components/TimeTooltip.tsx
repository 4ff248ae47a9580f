import type { ReactElement } from "react";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";

import { TimeText } from "@/components/ui/TimeText";
import { formatTimecode } from "@/domain/timecode";
import { clamp } from "@/lib/clamp";
import { createThemedStyles, radii, shadows, spacing } from "@/theme";

import { usePlaybackSelector } from "../hooks/useReview";

const TOOLTIP_WIDTH = 96;

type TimeTooltipProps = { centerX: DerivedValue<number>; trackWidth: number };

/** Shows the scrubbed time above the finger. */
export function TimeTooltip({ centerX, trackWidth }: TimeTooltipProps): ReactElement {
  const styles = useStyles();
  const timecode = usePlaybackSelector(({ positionMs }) => formatTimecode(positionMs));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(centerX.get() - TOOLTIP_WIDTH / 2, 0, trackWidth - TOOLTIP_WIDTH) },
    ],
  }));

  return (
    <Animated.View testID="time-tooltip" style={[styles.tooltip, positionStyle]}>
      <TimeText text={timecode} variant="button" color="stageSolid" />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tooltip: {
    position: "absolute",
    bottom: "100%",
    left: 0,
    alignItems: "center",
    minWidth: TOOLTIP_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.onStage,
    boxShadow: shadows.lg,
  },
}));
