import { useEffect, type ReactElement } from "react";
import type { DimensionValue, StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radii, useTheme } from "@/theme";

type SkeletonProps = {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;
const INFINITE_REPEAT_COUNT = -1;

/** A pulsing block with the dimensions of content that is loading. */
export function Skeleton({ width, height, radius = radii.sm, style }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, INFINITE_REPEAT_COUNT, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.skeleton },
        style,
        pulseStyle,
      ]}
    />
  );
}
