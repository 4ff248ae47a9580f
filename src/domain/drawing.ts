export const DRAWING_TOOLS = ["pen", "line", "arrow", "circle", "angle"] as const;
export const DRAWING_COLORS = ["red", "orange", "yellow", "green", "blue", "white"] as const;

export type DrawingTool = (typeof DRAWING_TOOLS)[number];
export type DrawingColor = (typeof DRAWING_COLORS)[number];

/** Fractions (0 to 1) of the width and height of the unmirrored, upright frame. */
export type FramePoint = { x: number; y: number };

/**
 * `points` by tool: pen, the stroke; line and arrow, start and end; circle, the center and a point
 * on the circumference; angle, the end of one ray, the vertex and the end of the other ray.
 */
export type Shape = { tool: DrawingTool; color: DrawingColor; points: FramePoint[] };

/** Shapes in painting order; empty for a marker without a drawing. */
export type Drawing = Shape[];
