import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createThemedStyles, durations, spacing } from "@/theme";

import { useIsMarkerRecent } from "../hooks/useIsMarkerRecent";

/** Long enough for a teacher who says the phrase and then looks at the phone. */
const FLASH_DURATION_MS = 1200;

/** Flashes the edge of the screen, which is visible from across a studio where a toast is not. */
export function MarkerFlash(): ReactElement {
  const styles = useStyles();
  const isVisible = useIsMarkerRecent(FLASH_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isVisible
      ? withTiming(1, { duration: durations.fastMs })
      : withTiming(0, { duration: durations.slowMs }),
  }));

  return <Animated.View testID="marker-flash" style={[styles.edge, animatedStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  edge: {
    ...StyleSheet.absoluteFill,
    borderWidth: spacing.sm,
    borderColor: colors.marker,
    boxShadow: `inset 0 0 24px 20px ${colors.marker}`,
    pointerEvents: "none",
  },
}));
