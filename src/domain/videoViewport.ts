import { clamp } from "@/lib/clamp";

import type { FramePoint } from "./drawing";

const MAX_ZOOM_SCALE = 4;

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rect = Point & Size;

/** A scale about the center of the frame, followed by an offset in stage points. */
export type Zoom = { scale: number; offsetX: number; offsetY: number };

export const NO_ZOOM: Zoom = { scale: 1, offsetX: 0, offsetY: 0 };

/**
 * Returns the largest frame with the aspect ratio of `videoSize` that fits in `stageSize`.
 * It is centered above `bottomClearance`, which moves the frame up but never shrinks it.
 */
export function fitFrame(videoSize: Size, stageSize: Size, bottomClearance: number): Rect {
  const scale = Math.min(stageSize.width / videoSize.width, stageSize.height / videoSize.height);
  // The picker reports a size of 0 for a container that it cannot parse.
  if (!Number.isFinite(scale)) return { x: 0, y: 0, ...stageSize };

  const width = videoSize.width * scale;
  const height = videoSize.height * scale;
  return {
    x: (stageSize.width - width) / 2,
    y: Math.max(0, (stageSize.height - bottomClearance - height) / 2),
    width,
    height,
  };
}

function getCenter(rect: Rect): Point {
  "worklet";
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

/** A frame longer than the stage must cover it; a shorter one rests inside it and does not pan. */
function clampOffset(offset: number, center: number, length: number, stageLength: number): number {
  "worklet";
  const startAlignedOffset = length / 2 - center;
  const endAlignedOffset = stageLength - length / 2 - center;
  return length > stageLength
    ? clamp(offset, endAlignedOffset, startAlignedOffset)
    : clamp(0, startAlignedOffset, endAlignedOffset);
}

export function clampZoom({ scale, offsetX, offsetY }: Zoom, frame: Rect, stageSize: Size): Zoom {
  "worklet";
  const center = getCenter(frame);
  return {
    scale,
    offsetX: clampOffset(offsetX, center.x, frame.width * scale, stageSize.width),
    offsetY: clampOffset(offsetY, center.y, frame.height * scale, stageSize.height),
  };
}

/** Multiplies the scale by `factor`, keeping the picture fixed at `focalPoint`. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, frame: Rect): Zoom {
  "worklet";
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const center = getCenter(frame);
  const focalX = focalPoint.x - center.x;
  const focalY = focalPoint.y - center.y;
  return {
    scale,
    offsetX: focalX - ((focalX - zoom.offsetX) * scale) / zoom.scale,
    offsetY: focalY - ((focalY - zoom.offsetY) * scale) / zoom.scale,
  };
}

/** The result is outside 0 to 1 if `stagePoint` is outside the picture. */
export function toFramePoint(
  stagePoint: Point,
  frame: Rect,
  zoom: Zoom,
  isMirrored: boolean,
): FramePoint {
  "worklet";
  const center = getCenter(frame);
  const x = 0.5 + (stagePoint.x - center.x - zoom.offsetX) / (frame.width * zoom.scale);
  const y = 0.5 + (stagePoint.y - center.y - zoom.offsetY) / (frame.height * zoom.scale);
  return { x: isMirrored ? 1 - x : x, y };
}

/** Returns the position nearest to `position` at which a box of `size` is inside `bounds`. */
export function clampPosition(position: Point, size: Size, bounds: Rect): Point {
  "worklet";
  return {
    x: bounds.x + clamp(position.x - bounds.x, 0, Math.max(0, bounds.width - size.width)),
    y: bounds.y + clamp(position.y - bounds.y, 0, Math.max(0, bounds.height - size.height)),
  };
}
