import { clamp } from "@/lib/clamp";

import type { Drawing, DrawingColor, DrawingTool, FramePoint, Shape } from "./drawing";
import { MAX_SHAPE_COUNT, POINT_COUNT_RANGES } from "./drawingSchema";

// Four decimal places are finer than one pixel of a 4K frame.
const COORDINATE_SCALE = 10_000;

/** The shape in progress. An angle takes two drags: to its vertex, then along its second ray. */
type Draft =
  | { status: "idle" }
  | { status: "dragging" | "awaitingSecondRay" | "draggingSecondRay"; points: FramePoint[] };

export type EditorState = {
  tool: DrawingTool;
  color: DrawingColor;
  drawing: Drawing;
  /** The earlier values of `drawing`, oldest first. */
  undoStack: Drawing[];
  draft: Draft;
};

export type EditorEvent =
  | { type: "toolChange"; tool: DrawingTool }
  | { type: "colorChange"; color: DrawingColor }
  | { type: "dragStart" | "dragMove"; point: FramePoint }
  | { type: "dragEnd" | "dragCancel" | "undo" | "clear" };

const IDLE_DRAFT: Draft = { status: "idle" };

export function createEditorState(drawing: Drawing): EditorState {
  return { tool: "pen", color: "red", drawing, undoStack: [], draft: IDLE_DRAFT };
}

function arePointsEqual(first: FramePoint, second: FramePoint | undefined): boolean {
  return first.x === second?.x && first.y === second.y;
}

/** Returns the draft as a valid shape, or null while it has no extent. One ray alone is a line. */
export function getDraftShape({ tool, color, draft }: EditorState): Shape | null {
  if (draft.status === "idle") return null;

  const { points } = draft;
  if (points.every((point) => arePointsEqual(point, points[0]))) return null;
  return { tool: points.length < POINT_COUNT_RANGES[tool].minimum ? "line" : tool, color, points };
}

/** Returns every shape on screen, including the draft. */
export function getVisibleDrawing(state: EditorState): Drawing {
  const draftShape = getDraftShape(state);
  return draftShape ? [...state.drawing, draftShape] : state.drawing;
}

export function hasChanges(state: EditorState): boolean {
  return state.undoStack.length > 0 || getDraftShape(state) !== null;
}

export function isAtShapeLimit({ drawing }: EditorState): boolean {
  return drawing.length >= MAX_SHAPE_COUNT;
}

function normalizeFraction(fraction: number): number {
  return Math.round(clamp(fraction, 0, 1) * COORDINATE_SCALE) / COORDINATE_SCALE;
}

function normalizePoint({ x, y }: FramePoint): FramePoint {
  return { x: normalizeFraction(x), y: normalizeFraction(y) };
}

function isInsideFrame({ x, y }: FramePoint): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** At the limit, removes every second point, so that a stroke of any length follows the finger. */
function appendPenPoint(points: FramePoint[], point: FramePoint): FramePoint[] {
  if (arePointsEqual(point, points.at(-1))) return points;

  const isAtLimit = points.length >= POINT_COUNT_RANGES.pen.maximum;
  const retainedPoints = isAtLimit ? points.filter((_, index) => index % 2 === 0) : points;
  return [...retainedPoints, point];
}

function startDrag(state: EditorState, point: FramePoint): Draft {
  const { draft } = state;
  if (draft.status === "awaitingSecondRay") return { ...draft, status: "draggingSecondRay" };
  if (!isInsideFrame(point) || isAtShapeLimit(state)) return IDLE_DRAFT;
  return { status: "dragging", points: [normalizePoint(point)] };
}

function moveDrag({ tool, draft }: EditorState, point: FramePoint): Draft {
  if (draft.status === "idle" || draft.status === "awaitingSecondRay") return draft;
  if (tool === "pen") return { ...draft, points: appendPenPoint(draft.points, point) };

  const fixedPointCount = draft.status === "draggingSecondRay" ? 2 : 1;
  return { ...draft, points: [...draft.points.slice(0, fixedPointCount), point] };
}

/** Keeps the first ray of an angle, so that the user can zoom between its two drags. */
function cancelDrag({ draft }: EditorState): Draft {
  if (draft.status === "idle" || draft.status === "dragging") return IDLE_DRAFT;
  return { status: "awaitingSecondRay", points: draft.points.slice(0, 2) };
}

function replaceDrawing(state: EditorState, drawing: Drawing): EditorState {
  const undoStack =
    drawing === state.drawing ? state.undoStack : [...state.undoStack, state.drawing];
  return { ...state, drawing, undoStack, draft: IDLE_DRAFT };
}

function commitDraft(state: EditorState): EditorState {
  return replaceDrawing(state, getVisibleDrawing(state));
}

function endDrag(state: EditorState): EditorState {
  const draftShape = getDraftShape(state);
  if (state.tool === "angle" && draftShape?.tool === "line") {
    return { ...state, draft: { status: "awaitingSecondRay", points: draftShape.points } };
  }
  return commitDraft(state);
}

function undoChange(state: EditorState): EditorState {
  const drawing = state.undoStack.at(-1) ?? state.drawing;
  return { ...state, drawing, undoStack: state.undoStack.slice(0, -1) };
}

function clearDrawing(state: EditorState): EditorState {
  return state.drawing.length === 0 ? state : replaceDrawing(state, []);
}

export function transitionEditor(state: EditorState, event: EditorEvent): EditorState {
  switch (event.type) {
    case "toolChange":
      return event.tool === state.tool ? state : { ...commitDraft(state), tool: event.tool };
    case "colorChange":
      return { ...state, color: event.color };
    case "dragStart":
      return { ...state, draft: startDrag(state, event.point) };
    case "dragMove":
      return { ...state, draft: moveDrag(state, normalizePoint(event.point)) };
    case "dragCancel":
      return { ...state, draft: cancelDrag(state) };
    case "dragEnd":
      return endDrag(state);
    case "undo":
      return undoChange(commitDraft(state));
    case "clear":
      return clearDrawing(commitDraft(state));
  }
}
