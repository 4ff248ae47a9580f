import { clamp } from "@/lib/clamp";

import type { Drawing, DrawingColor, DrawingTool } from "./drawing";
import type { Point, Rect, Size } from "./videoViewport";

type GeometryOptions = Size & {
  isMirrored: boolean;
  /** The magnification that the caller applies. Strokes and labels grow by its square root. */
  zoomScale?: number;
};

/** An unfilled SVG path, painted with round caps and joins. */
type Stroke = { path: string; color: DrawingColor };

export type AngleLabel = {
  text: string;
  color: DrawingColor;
  fontSize: number;
  centerX: number;
  baselineY: number;
  background: Rect & { radius: number };
};

/** All values are in the unit of the frame size, with the origin at the frame's top left. */
export type DrawingGeometry = {
  strokes: Stroke[];
  labels: AngleLabel[];
  strokeWidth: number;
  /** The width of the dark stroke under each colored one, which keeps it visible on a white wall. */
  outlineWidth: number;
};

// Fractions of the frame's longer side, so that a drawing looks the same at every output size.
const STROKE_WIDTH_RATIO = 0.0065;
const FONT_SIZE_RATIO = 0.028;

// Multiples of the stroke width.
const OUTLINE_WIDTH_FACTOR = 1.6;
const ARROWHEAD_LENGTH_FACTOR = 4.5;

const ARROWHEAD_SPREAD_RADIANS = Math.PI / 6;

// Text in these colors has a contrast below 4.5 on the dark background.
const LOW_CONTRAST_COLORS: readonly DrawingColor[] = ["red", "blue"];

function formatNumber(value: number): string {
  return String(Math.round(value * 100) / 100);
}

function formatPoint({ x, y }: Point): string {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function getDirectionRadians(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

function translatePoint({ x, y }: Point, directionRadians: number, distance: number): Point {
  return {
    x: x + Math.cos(directionRadians) * distance,
    y: y + Math.sin(directionRadians) * distance,
  };
}

/** Returns the rotation about `vertex` from `start` to `end`: -π to π, clockwise on screen. */
function getSweepRadians(start: Point, vertex: Point, end: Point): number {
  const difference = getDirectionRadians(vertex, end) - getDirectionRadians(vertex, start);
  return Math.atan2(Math.sin(difference), Math.cos(difference));
}

function buildPolylinePath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join(" L")}`;
}

/** Smooths the stroke: each point is the control point of a curve to the next midpoint. */
function buildPenPath(start: Point, followingPoints: readonly Point[]): string {
  const curves = followingPoints.map((point, index) => {
    const next = followingPoints[index + 1] ?? point;
    const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(start)} ${curves.join(" ")}`;
}

function buildArrowPath(tail: Point, tip: Point, strokeWidth: number): string {
  const headLength = Math.min(strokeWidth * ARROWHEAD_LENGTH_FACTOR, getDistance(tail, tip) / 2);
  const directionRadians = getDirectionRadians(tip, tail);
  const head = [
    translatePoint(tip, directionRadians - ARROWHEAD_SPREAD_RADIANS, headLength),
    tip,
    translatePoint(tip, directionRadians + ARROWHEAD_SPREAD_RADIANS, headLength),
  ];
  return `${buildPolylinePath([tail, tip])} ${buildPolylinePath(head)}`;
}

function buildCirclePath(center: Point, edge: Point): string {
  const radius = getDistance(center, edge);
  const left = formatPoint(translatePoint(center, Math.PI, radius));
  const right = formatPoint(translatePoint(center, 0, radius));
  const semicircleTo = `A${formatNumber(radius)} ${formatNumber(radius)} 0 0 1`;
  return `M${left} ${semicircleTo} ${right} ${semicircleTo} ${left} Z`;
}

/** Returns null for fewer than two points. */
function buildShapePath(tool: DrawingTool, points: Point[], strokeWidth: number): string | null {
  const [first, second] = points;
  if (!first || !second) return null;

  switch (tool) {
    case "pen":
      return buildPenPath(first, points.slice(1));
    case "line":
    case "angle":
      return buildPolylinePath(points);
    case "arrow":
      return buildArrowPath(first, second, strokeWidth);
    case "circle":
      return buildCirclePath(first, second);
  }
}

/** Positions the label outside the angle, on its bisector, and inside the frame. */
function buildAngleLabel(
  { color, points: [start, vertex, end] }: { color: DrawingColor; points: Point[] },
  frame: Size,
  fontSize: number,
): AngleLabel | null {
  if (!start || !vertex || !end) return null;

  const sweepRadians = getSweepRadians(start, vertex, end);
  const text = `${Math.round((Math.abs(sweepRadians) * 180) / Math.PI)}°`;
  const width = fontSize * (0.6 * text.length + 1);
  const height = fontSize * 1.7;

  const directionRadians = getDirectionRadians(vertex, start) + sweepRadians / 2 + Math.PI;
  const gap = fontSize * 0.9;
  const preferredX = vertex.x + Math.cos(directionRadians) * (width / 2 + gap) - width / 2;
  const preferredY = vertex.y + Math.sin(directionRadians) * (height / 2 + gap) - height / 2;
  const x = clamp(preferredX, 0, frame.width - width);
  const y = clamp(preferredY, 0, frame.height - height);

  return {
    text,
    color: LOW_CONTRAST_COLORS.includes(color) ? "white" : color,
    fontSize,
    centerX: x + width / 2,
    baselineY: y + height / 2 + fontSize * 0.36,
    background: { x, y, width, height, radius: height / 3 },
  };
}

/**
 * Converts `drawing` to what the screen, the burn-in overlay and the report paint. Angles and
 * circles are computed after scaling, so they are true for any aspect ratio. `isMirrored` reflects
 * the coordinates: do not mirror the result again, which would reverse its text.
 */
export function buildDrawingGeometry(
  drawing: Drawing,
  { width, height, isMirrored, zoomScale = 1 }: GeometryOptions,
): DrawingGeometry {
  const referenceLength = Math.max(width, height) / Math.sqrt(zoomScale);
  const strokeWidth = referenceLength * STROKE_WIDTH_RATIO;
  const fontSize = referenceLength * FONT_SIZE_RATIO;
  const shapes = drawing.map((shape) => ({
    ...shape,
    points: shape.points.map(({ x, y }) => ({
      x: (isMirrored ? 1 - x : x) * width,
      y: y * height,
    })),
  }));

  return {
    strokeWidth,
    outlineWidth: strokeWidth * OUTLINE_WIDTH_FACTOR,
    strokes: shapes.flatMap(({ tool, color, points }) => {
      const path = buildShapePath(tool, points, strokeWidth);
      return path === null ? [] : { path, color };
    }),
    labels: shapes
      .filter(({ tool }) => tool === "angle")
      .flatMap((shape) => buildAngleLabel(shape, { width, height }, fontSize) ?? []),
  };
}
