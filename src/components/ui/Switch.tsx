import type { ReactElement } from "react";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createThemedStyles, durations, radii, shadows, spacing } from "@/theme";

import { ScalePressable } from "./ScalePressable";

type SwitchProps = {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
};

const TRACK_WIDTH = 52;
const THUMB_SIZE = 28;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * spacing.xxs;

export function Switch({ label, value, onValueChange }: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.fastMs }) },
    ],
  }));

  return (
    <ScalePressable
      role="switch"
      aria-label={label}
      aria-checked={value}

      haptic="selection"
      hitSlop={spacing.sm}
      onPress={() => onValueChange(!value)}
      style={[styles.track, value && styles.checkedTrack]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.controlMuted,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: shadows.sm,
  },
}));
