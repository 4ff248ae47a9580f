import fc from "fast-check";

import { DRAWING_COLORS, DRAWING_TOOLS, type Shape } from "../drawing";
import { POINT_COUNT_RANGES } from "../drawingSchema";

const fractionArbitrary = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);

const shapeArbitrary = fc.constantFrom(...DRAWING_TOOLS).chain((tool) =>
  fc.record<Shape>({
    tool: fc.constant(tool),
    color: fc.constantFrom(...DRAWING_COLORS),
    points: fc.uniqueArray(fc.record({ x: fractionArbitrary, y: fractionArbitrary }), {
      minLength: POINT_COUNT_RANGES[tool].minimum,
      maxLength: POINT_COUNT_RANGES[tool].maximum,
      selector: ({ x, y }) => `${x},${y}`,
    }),
  }),
);

/** Valid drawings in which no shape repeats a point. */
export const drawingArbitrary = fc.array(shapeArbitrary, { minLength: 1 });
