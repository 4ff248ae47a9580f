import { NavigationContext } from "@react-navigation/native";
import { type ReactElement, use } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import type { HapticEffect } from "@/services/device";
import { opacities, PRESSED_SCALE, springs } from "@/theme";

import { useHaptics } from "./HapticsProvider";

export type ScalePressableProps = Omit<PressableProps, "style"> & {
  haptic?: HapticEffect;
  /** Defaults to `disabled`. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every button: it shrinks and fades while pressed. */
export function ScalePressable({
  haptic,
  disabled,
  isDimmed = disabled === true,
  onPress,
  onPressIn,
  onPressOut,
  style,
  ...pressableProps
}: ScalePressableProps): ReactElement {
  const navigation = use(NavigationContext);
  const playHaptic = useHaptics();
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isDimmed
      ? opacities.disabled
      : interpolate(pressProgress.get(), [0, 1], [1, opacities.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={(event) => {
        // A press can be queued behind one that has already closed or covered this route.
        if (navigation && !navigation.isFocused()) return;
        if (haptic) playHaptic(haptic);
        onPress?.(event);
      }}
      onPressIn={(event) => {
        pressProgress.set(withSpring(1, springs.press));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withSpring(0, springs.press));
        onPressOut?.(event);
      }}
      style={[style, animatedStyle]}
    />
  );
}
