import fc from "fast-check";

import type { DrawingTool, Shape } from "../drawing";
import { buildDrawingGeometry } from "../drawingGeometry";
import { drawingArbitrary } from "./drawingArbitraries";

const FRAME = { width: 1600, height: 900, isMirrored: false };

const sideArbitrary = fc.integer({ min: 400, max: 3840 });
const frameArbitrary = fc.record({
  width: sideArbitrary,
  height: sideArbitrary,
  isMirrored: fc.boolean(),
});

function createShape(tool: DrawingTool, ...points: [number, number][]): Shape {
  return { tool, color: "red", points: points.map(([x, y]) => ({ x, y })) };
}

function getPath(shape: Shape) {
  return buildDrawingGeometry([shape], FRAME).strokes[0]?.path;
}

describe("buildDrawingGeometry", () => {
  it("scales a line to the frame", () => {
    expect(getPath(createShape("line", [0.25, 0.5], [1, 0]))).toBe("M400 450 L1600 0");
  });

  it("smooths a pen stroke from its first point to its last", () => {
    const stroke = createShape("pen", [0, 0], [0.5, 0], [0.5, 1]);

    expect(getPath(stroke)).toBe("M0 0 Q800 0 800 450 Q800 900 800 900");
  });

  it("puts a symmetric arrowhead at the end of an arrow", () => {
    expect(getPath(createShape("arrow", [0, 0.5], [0.5, 0.5]))).toBe(
      "M0 450 L800 450 M759.47 473.4 L800 450 L759.47 426.6",
    );
  });

  it("gives a circle equal radii in a frame that is not square", () => {
    expect(getPath(createShape("circle", [0.5, 0.5], [0.5, 0.6]))).toBe(
      "M710 450 A90 90 0 0 1 890 450 A90 90 0 0 1 710 450 Z",
    );
  });

  it("puts an angle's label on the side opposite to its rays", () => {
    const angleOpeningLeft = createShape("angle", [0.25, 0.25], [0.5, 0.5], [0.25, 0.75]);

    const { labels } = buildDrawingGeometry([angleOpeningLeft], FRAME);

    expect(labels[0]?.background.x).toBeGreaterThan(800);
  });

  it.each([
    ["yellow", "yellow"],
    ["red", "white"],
  ] as const)("labels a %s angle in %s", (color, expectedColor) => {
    const angle = { ...createShape("angle", [0, 0], [0.5, 0.5], [1, 0]), color };

    expect(buildDrawingGeometry([angle], FRAME).labels[0]?.color).toBe(expectedColor);
  });

  it("halves the stroke width at a zoomScale of 4", () => {
    const { strokeWidth } = buildDrawingGeometry([], FRAME);

    expect(buildDrawingGeometry([], { ...FRAME, zoomScale: 4 }).strokeWidth).toBe(strokeWidth / 2);
  });

  it("labels an angle with its on-screen degrees for any aspect ratio and direction", () => {
    const degreesArbitrary = fc.integer({ min: -180, max: 180 });
    fc.assert(
      fc.property(
        frameArbitrary,
        degreesArbitrary,
        degreesArbitrary,
        (frame, startDegrees, sweepDegrees) => {
          const getRayEnd = (degrees: number): [number, number] => [
            0.5 + (100 * Math.cos((degrees * Math.PI) / 180)) / frame.width,
            0.5 + (100 * Math.sin((degrees * Math.PI) / 180)) / frame.height,
          ];
          const angle = createShape(
            "angle",
            getRayEnd(startDegrees),
            [0.5, 0.5],
            getRayEnd(startDegrees + sweepDegrees),
          );

          expect(buildDrawingGeometry([angle], frame).labels[0]?.text).toBe(
            `${Math.abs(sweepDegrees)}°`,
          );
        },
      ),
    );
  });

  it("returns one path of finite numbers for each shape, in its color", () => {
    fc.assert(
      fc.property(drawingArbitrary, frameArbitrary, (drawing, frame) => {
        expect(buildDrawingGeometry(drawing, frame).strokes).toEqual(
          drawing.map(({ color }) => ({ color, path: expect.stringMatching(/^M[-\d. MLQAZ]+$/) })),
        );
      }),
    );
  });

  it("keeps every label inside the frame", () => {
    fc.assert(
      fc.property(drawingArbitrary, frameArbitrary, (drawing, frame) => {
        for (const { background } of buildDrawingGeometry(drawing, frame).labels) {
          expect(Math.min(background.x, background.y)).toBeGreaterThanOrEqual(0);
          expect(Math.round(background.x + background.width)).toBeLessThanOrEqual(frame.width);
          expect(Math.round(background.y + background.height)).toBeLessThanOrEqual(frame.height);
        }
      }),
    );
  });

  it("mirrors a drawing by reflecting its points", () => {
    fc.assert(
      fc.property(drawingArbitrary, (drawing) => {
        const reflectedDrawing = drawing.map((shape) => ({
          ...shape,
          points: shape.points.map(({ x, y }) => ({ x: 1 - x, y })),
        }));

        expect(buildDrawingGeometry(drawing, { ...FRAME, isMirrored: true })).toEqual(
          buildDrawingGeometry(reflectedDrawing, FRAME),
        );
      }),
    );
  });
});
