import fc from "fast-check";

import {
  type Drawing,
  DRAWING_COLORS,
  DRAWING_TOOLS,
  type DrawingTool,
  type FramePoint,
  type Shape,
} from "../drawing";
import {
  createEditorState,
  type EditorEvent,
  getVisibleDrawing,
  hasChanges,
  transitionEditor,
} from "../drawingEditor";
import { MAX_SHAPE_COUNT, parseDrawing } from "../drawingSchema";

const HIP = { x: 0.5, y: 0.5 };
const KNEE = { x: 0.6, y: 0.7 };
const ANKLE = { x: 0.6, y: 0.9 };
const OUTSIDE_POINT = { x: 0.5, y: 1.2 };
const LINE: Shape = { tool: "line", color: "red", points: [HIP, KNEE] };
const UNDO: EditorEvent = { type: "undo" };
const CLEAR: EditorEvent = { type: "clear" };

function createToolChange(tool: DrawingTool): EditorEvent {
  return { type: "toolChange", tool };
}

function createDrag(points: FramePoint[], endType: "dragEnd" | "dragCancel" = "dragEnd") {
  const events = points.map((point, index): EditorEvent => ({
    type: index === 0 ? "dragStart" : "dragMove",
    point,
  }));
  return [...events, { type: endType }];
}

function applyEvents(events: EditorEvent[], drawing: Drawing = []) {
  return events.reduce(transitionEditor, createEditorState(drawing));
}

const FIRST_RAY_EVENTS = [createToolChange("angle"), ...createDrag([HIP, KNEE])];

describe("a drag", () => {
  it("records every distinct point with the pen", () => {
    const { drawing } = applyEvents(createDrag([HIP, KNEE, KNEE, ANKLE]));

    expect(drawing).toEqual([{ tool: "pen", color: "red", points: [HIP, KNEE, ANKLE] }]);
  });

  it.each(["line", "arrow", "circle"] as const)("records its two ends with the %s tool", (tool) => {
    const { drawing } = applyEvents([createToolChange(tool), ...createDrag([HIP, KNEE, ANKLE])]);

    expect(drawing).toEqual([{ tool, color: "red", points: [HIP, ANKLE] }]);
  });

  it("keeps both ends of a pen stroke that exceeds the point limit", () => {
    const points = Array.from({ length: 2501 }, (_, index) => ({ x: index / 2500, y: 0 }));

    const retainedPoints = applyEvents(createDrag(points)).drawing[0]?.points ?? [];

    expect(retainedPoints.length).toBeLessThanOrEqual(1000);
    expect([retainedPoints[0], retainedPoints.at(-1)]).toEqual([points[0], points.at(-1)]);
  });

  it("is clamped to the frame", () => {
    const { drawing } = applyEvents(createDrag([HIP, OUTSIDE_POINT]));

    expect(drawing[0]?.points).toEqual([HIP, { x: 0.5, y: 1 }]);
  });

  it.each([
    ["starts outside the frame", createDrag([OUTSIDE_POINT, HIP])],
    ["does not move", createDrag([HIP, HIP])],
    ["is canceled", createDrag([HIP, KNEE], "dragCancel")],
  ])("changes nothing if it %s", (_description, events) => {
    expect(hasChanges(applyEvents(events))).toBe(false);
  });

  it("changes nothing at MAX_SHAPE_COUNT", () => {
    const state = applyEvents(createDrag([HIP, KNEE]), Array<Shape>(MAX_SHAPE_COUNT).fill(LINE));

    expect(hasChanges(state)).toBe(false);
  });
});

describe("an angle", () => {
  const expectedAngle = { tool: "angle", color: "red", points: [HIP, KNEE, ANKLE] };

  it("has its vertex at the end of the first drag, wherever the second starts", () => {
    const { drawing } = applyEvents([...FIRST_RAY_EVENTS, ...createDrag([HIP, ANKLE])]);

    expect(drawing).toEqual([expectedAngle]);
  });

  it("keeps its first ray when the second drag is canceled", () => {
    const { drawing } = applyEvents([
      ...FIRST_RAY_EVENTS,
      ...createDrag([KNEE, HIP], "dragCancel"),
      ...createDrag([KNEE, ANKLE]),
    ]);

    expect(drawing).toEqual([expectedAngle]);
  });

  it("becomes a line if the tool changes after its first ray", () => {
    expect(applyEvents([...FIRST_RAY_EVENTS, createToolChange("pen")]).drawing).toEqual([LINE]);
  });
});

describe("undo", () => {
  it.each([
    ["a new shape", createDrag([KNEE, ANKLE])],
    ["the first ray of an angle", FIRST_RAY_EVENTS],
    ["clear", [CLEAR]],
    ["no change", []],
  ])("restores the stored drawing after %s", (_description, events) => {
    expect(getVisibleDrawing(applyEvents([...events, UNDO], [LINE]))).toEqual([LINE]);
  });
});

describe("clear", () => {
  it("removes the shapes and the draft", () => {
    expect(getVisibleDrawing(applyEvents([...FIRST_RAY_EVENTS, CLEAR], [LINE]))).toEqual([]);
  });

  it("does not change an empty drawing", () => {
    expect(hasChanges(applyEvents([CLEAR]))).toBe(false);
  });
});

describe("any sequence of events", () => {
  const coordinateArbitrary = fc.integer({ min: -10, max: 110 }).map((value) => value / 99);
  const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });
  const eventsArbitrary = fc.array<EditorEvent>(
    fc.oneof(
      fc.constantFrom(...DRAWING_TOOLS).map(createToolChange),
      fc.record({ type: fc.constant("colorChange"), color: fc.constantFrom(...DRAWING_COLORS) }),
      fc.record({ type: fc.constantFrom("dragCancel", "undo", "clear") }),
      { weight: 3, arbitrary: fc.record({ type: fc.constant("dragEnd") }) },
      {
        weight: 8,
        arbitrary: fc.record({
          type: fc.constantFrom("dragStart", "dragMove"),
          point: pointArbitrary,
        }),
      },
    ),
    { size: "medium" },
  );

  it("gives a drawing that parseDrawing accepts", () => {
    fc.assert(
      fc.property(eventsArbitrary, (events) => {
        const drawing = getVisibleDrawing(applyEvents(events));

        expect(parseDrawing(drawing)).toEqual(drawing);
      }),
    );
  });

  it("is reverted by as many undo events", () => {
    fc.assert(
      fc.property(eventsArbitrary, (events) => {
        const state = applyEvents([...events, ...events.map(() => UNDO)], [LINE]);

        expect(getVisibleDrawing(state)).toEqual([LINE]);
      }),
    );
  });
});
