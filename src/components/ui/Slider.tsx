import NativeSlider from "@react-native-community/slider";
import type { ReactElement } from "react";
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { clamp } from "@/lib/clamp";
import { sizes, useTheme, type ColorName } from "@/theme";

type SliderProps = {
  /** The accessible name. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  /** A multiple of 0.01. */
  step: number;
  /** The value as a screen reader announces it. */
  valueText: string;
  /** Called during a drag. */
  onChange?: (value: number) => void;
  /** Called at the end of a drag and for each screen reader adjustment. */
  onCommit: (value: number) => void;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const THUMB_SIZE = 20;

export function Slider({
  label,
  value,
  minimum,
  maximum,
  step,
  valueText,
  onChange,
  onCommit,
  color = "primary",
  style,
}: SliderProps): ReactElement {
  const { colors } = useTheme();

  // The native slider reports single-precision values such as 1.100000023841858.
  function normalizeValue(rawValue: number): number {
    return clamp(Number(rawValue.toFixed(2)), minimum, maximum);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nextValue = normalizeValue(
      nativeEvent.actionName === "increment" ? value + step : value - step,
    );
    onChange?.(nextValue);
    onCommit(nextValue);
  }

  // The wrapper is the accessible element: the native slider announces a percentage, and does not
  // emit `onSlidingComplete` for a screen reader adjustment.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={style}
    >
      <View aria-hidden>
        <NativeSlider
          testID="native-slider"
          value={value}
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors[color]}
          minimumTrackTintColor={colors[color]}
          maximumTrackTintColor={colors.track}
          onValueChange={(rawValue) => onChange?.(normalizeValue(rawValue))}
          onSlidingComplete={(rawValue) => onCommit(normalizeValue(rawValue))}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
