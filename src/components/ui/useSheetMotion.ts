import { useEffect } from "react";
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from "react-native";
import { usePanGesture, type PanGesture } from "react-native-gesture-handler";
import {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { spacing, springs } from "@/theme";

import { SHEET_CLOSE_DURATION_MS } from "./useSheet";

type SheetMotion = {
  dragGesture: PanGesture;
  panelStyle: AnimatedStyle<ViewStyle>;
  scrimStyle: AnimatedStyle<ViewStyle>;
  handlePanelLayout: (event: LayoutChangeEvent) => void;
};

const DISMISS_DISTANCE = 80;
/** Points per second. */
const DISMISS_VELOCITY = 800;

/** Slides a sheet in on mount and out on `isClosing`. A long or fast drag calls `onDismiss`. */
export function useSheetMotion(isClosing: boolean, onDismiss: () => void): SheetMotion {
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    if (isClosing) {
      cancelAnimation(dragOffset);
      openProgress.set(
        withTiming(0, { duration: SHEET_CLOSE_DURATION_MS, easing: Easing.in(Easing.quad) }),
      );
    } else {
      dragOffset.set(0);
      openProgress.set(withSpring(1, springs.sheet));
    }
  }, [isClosing, dragOffset, openProgress]);

  const dragGesture = usePanGesture({
    testID: "sheet-drag",
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => {
      "worklet";
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      "worklet";
      // The panel returns unless `onDismiss` closes the sheet, which cancels this spring.
      dragOffset.set(withSpring(0, springs.sheet));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
    },
  });

  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * panelHeight.get() + dragOffset.get() }],
  }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));

  function handlePanelLayout({ nativeEvent }: LayoutChangeEvent): void {
    panelHeight.set(nativeEvent.layout.height);
  }

  return { dragGesture, panelStyle, scrimStyle, handlePanelLayout };
}
