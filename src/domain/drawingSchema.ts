import * as v from "valibot";

import { type Drawing, DRAWING_COLORS, DRAWING_TOOLS, type DrawingTool } from "./drawing";

export const MAX_SHAPE_COUNT = 100;

export const POINT_COUNT_RANGES: Record<DrawingTool, { minimum: number; maximum: number }> = {
  pen: { minimum: 2, maximum: 1000 },
  line: { minimum: 2, maximum: 2 },
  arrow: { minimum: 2, maximum: 2 },
  circle: { minimum: 2, maximum: 2 },
  angle: { minimum: 3, maximum: 3 },
};

const fractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

const shapeSchema = v.pipe(
  v.object({
    tool: v.picklist(DRAWING_TOOLS),
    color: v.picklist(DRAWING_COLORS),
    points: v.array(v.object({ x: fractionSchema, y: fractionSchema })),
  }),
  v.check(({ tool, points }) => {
    const { minimum, maximum } = POINT_COUNT_RANGES[tool];
    return points.length >= minimum && points.length <= maximum;
  }),
);

const drawingSchema = v.pipe(v.array(shapeSchema), v.maxLength(MAX_SHAPE_COUNT));

/** Validates untrusted data. Returns null if any shape is invalid; unknown keys are removed. */
export function parseDrawing(value: unknown): Drawing | null {
  const result = v.safeParse(drawingSchema, value, { abortEarly: true });
  return result.success ? result.output : null;
}
