import fc from "fast-check";

import { MAX_SHAPE_COUNT, parseDrawing } from "../drawingSchema";
import { drawingArbitrary } from "./drawingArbitraries";

const POINT = { x: 0.5, y: 0.5 };
const LINE = { tool: "line", color: "red", points: [{ x: 0, y: 1 }, POINT] };

describe("parseDrawing", () => {
  it("returns any valid drawing unchanged after JSON serialization", () => {
    fc.assert(
      fc.property(drawingArbitrary, (drawing) => {
        expect(parseDrawing(JSON.parse(JSON.stringify(drawing)))).toEqual(drawing);
      }),
    );
  });

  it("removes unknown keys", () => {
    expect(parseDrawing([{ ...LINE, strokeWidth: 9 }])).toStrictEqual([LINE]);
  });

  it("accepts MAX_SHAPE_COUNT shapes", () => {
    expect(parseDrawing(Array(MAX_SHAPE_COUNT).fill(LINE))).toHaveLength(MAX_SHAPE_COUNT);
  });

  it.each([
    ["null", null],
    ["a shape outside an array", LINE],
    ["an unknown tool", [{ ...LINE, tool: "star" }]],
    ["an unknown color", [{ ...LINE, color: "#ff0000" }]],
    ["a coordinate above 1", [{ ...LINE, points: [POINT, { x: 1.01, y: 0 }] }]],
    ["a negative coordinate", [{ ...LINE, points: [POINT, { x: 0, y: -0.01 }] }]],
    ["a NaN coordinate", [{ ...LINE, points: [POINT, { x: NaN, y: 0 }] }]],
    ["a string coordinate", [{ ...LINE, points: [POINT, { x: "0", y: 0 }] }]],
    ["a line with three points", [{ ...LINE, points: [POINT, POINT, POINT] }]],
    ["an angle with two points", [{ ...LINE, tool: "angle" }]],
    ["a pen stroke with 1001 points", [{ ...LINE, tool: "pen", points: Array(1001).fill(POINT) }]],
    ["more than MAX_SHAPE_COUNT shapes", Array(MAX_SHAPE_COUNT + 1).fill(LINE)],
    ["one invalid shape among valid ones", [LINE, {}, LINE]],
  ])("returns null for %s", (_description, value) => {
    expect(parseDrawing(value)).toBeNull();
  });
});
