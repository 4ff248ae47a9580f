import { useWindowDimensions } from "react-native";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsLandscape } from "@/components/ui/useIsLandscape";
import { fitFrame, type Size } from "@/domain/videoViewport";
import { sizes, spacing } from "@/theme";

/** Below this safe-area height, the full dock would leave the video under 40% of the screen. */
const MIN_FULL_DOCK_SCREEN_HEIGHT = 690;
const MAX_STAGE_RATIO_ABOVE_LIST = 0.36;

export type PlayerLayout = {
  isLandscape: boolean;
  isCompact: boolean;
  /** The distance of the landscape controls from each edge of the screen. */
  margins: EdgeInsets;
  /** In portrait, the list leaves the whole frame visible above it. */
  markerListHeight: number;
};

export function usePlayerLayout(videoSize: Size): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const stageAboveList = fitFrame(
    videoSize,
    { width, height: height * MAX_STAGE_RATIO_ABOVE_LIST },
    0,
  );
  const heightAboveList = isLandscape ? 0 : sizes.header + stageAboveList.height;

  return {
    isLandscape,
    isCompact: height - insets.top - insets.bottom < MIN_FULL_DOCK_SCREEN_HEIGHT,
    margins: {
      top: Math.max(insets.top, spacing.lg),
      right: Math.max(insets.right, spacing.lg),
      bottom: Math.max(insets.bottom, spacing.md),
      left: Math.max(insets.left, spacing.lg),
    },
    markerListHeight: Math.round(height - insets.top - heightAboveList - spacing.sm),
  };
}
