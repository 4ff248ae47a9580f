import type { EdgeInsets } from "react-native-safe-area-context";

import type { Point, Rect, Size } from "@/domain/videoViewport";
import { sizes, spacing } from "@/theme";

/** The space under the frame for a notes panel with a two-line note. */
export const PANEL_CLEARANCE = 120;
export const LANDSCAPE_BAR_HEIGHT = 82;
export const LANDSCAPE_PANEL_WIDTH = 290;

/** In stage coordinates. `bounds` excludes the controls, so that the panel cannot cover them. */
export type PanelPlacement = {
  width: number;
  defaultPosition: Point;
  bounds: Rect;
  isOverFrame: boolean;
};

/** Under the frame, or over its lower edge if the frame fills the stage. */
export function getPortraitPlacement(stageSize: Size, frame: Rect): PanelPlacement {
  const bounds = {
    x: spacing.lg,
    y: spacing.xs,
    width: stageSize.width - 2 * spacing.lg,
    height: stageSize.height - spacing.xs - spacing.md,
  };
  const width = Math.min(bounds.width, sizes.maxContentWidth);
  return {
    width,
    defaultPosition: { x: (stageSize.width - width) / 2, y: frame.y + frame.height + spacing.lg },
    bounds,
    isOverFrame: frame.height + PANEL_CLEARANCE > stageSize.height,
  };
}

/** In the top right corner, beside the column of buttons. */
export function getLandscapePlacement(stageSize: Size, margins: EdgeInsets): PanelPlacement {
  const right = stageSize.width - margins.right - sizes.touchTarget - spacing.md;
  const left = margins.left + sizes.touchTarget + spacing.sm;
  const bottom = stageSize.height - margins.bottom - LANDSCAPE_BAR_HEIGHT - spacing.sm;
  return {
    width: LANDSCAPE_PANEL_WIDTH,
    defaultPosition: { x: right, y: margins.top },
    bounds: { x: left, y: margins.top, width: right - left, height: bottom - margins.top },
    isOverFrame: true,
  };
}
