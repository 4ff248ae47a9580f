import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import Location01Icon from "@hugeicons/core-free-icons/Location01Icon";
import { useEffect, type ReactElement } from "react";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { createThemedStyles, durations, radii, shadows, sizes, spacing } from "@/theme";

import { Icon, type IconSource } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";
import type { ActiveToast, ToastTone } from "./ToastProvider";

const ENTRY_SCALE = 0.9;

const TONE_ICONS: Record<ToastTone, IconSource | null> = {
  neutral: null,
  success: CheckmarkCircle02Icon,
  error: AlertCircleIcon,
  marker: Location01Icon,
};

export function Toast({ toast }: { toast: ActiveToast }): ReactElement {
  const { message, tone = "neutral", action, dismiss } = toast;
  const styles = useStyles();
  const icon = TONE_ICONS[tone];
  const isMarker = tone === "marker";
  const foreground = isMarker ? "onMarker" : "onInverse";

  const entryProgress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(entryProgress.get(), [0, 1], [-spacing.md, 0]) },
      { scale: interpolate(entryProgress.get(), [0, 1], [ENTRY_SCALE, 1]) },
    ],
  }));
  useEffect(() => {
    entryProgress.set(withTiming(1, { duration: durations.normalMs }));
  }, [entryProgress]);

  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        isMarker && styles.markerToast,
        !action && styles.passThrough,
        entryStyle,
      ]}
    >
      {icon && <Icon icon={icon} color={foreground} />}
      <Text variant={isMarker ? "button" : "bodyStrong"} color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <ScalePressable
          onPress={() => {
            dismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="button" color="inversePrimary">
            {action.label}
          </Text>
        </ScalePressable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.lg,
    borderColor: colors.controlMuted,
    backgroundColor: colors.inverse,
    boxShadow: shadows.lg,
  },
  markerToast: {
    borderRadius: radii.pill,
    borderColor: colors.marker,
    backgroundColor: colors.marker,
  },
  passThrough: { pointerEvents: "none" },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
  action: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    marginRight: -spacing.md,
    paddingHorizontal: spacing.md,
  },
}));
