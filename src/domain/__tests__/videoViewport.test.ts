import {
  clampPosition,
  clampZoom,
  fitFrame,
  NO_ZOOM,
  scaleZoom,
  toFramePoint,
} from "../videoViewport";

const stageSize = { width: 400, height: 400 };
const frame = { x: 0, y: 100, width: 400, height: 200 };

describe("fitFrame", () => {
  it("centers a landscape video", () => {
    expect(fitFrame({ width: 1600, height: 800 }, stageSize, 0)).toEqual(frame);
  });

  it("moves the frame up for bottomClearance", () => {
    expect(fitFrame({ width: 1600, height: 800 }, stageSize, 120)).toEqual({ ...frame, y: 40 });
  });

  it("lets a portrait video fill the height despite bottomClearance", () => {
    expect(fitFrame({ width: 800, height: 1600 }, stageSize, 120)).toEqual({
      x: 100,
      y: 0,
      width: 200,
      height: 400,
    });
  });

  it("uses the whole stage for a video of unknown size", () => {
    expect(fitFrame({ width: 0, height: 0 }, stageSize, 0)).toEqual({ x: 0, y: 0, ...stageSize });
  });
});

describe("scaleZoom", () => {
  it.each([
    { factor: 0.5, scale: 1 },
    { factor: 10, scale: 4 },
  ])("limits a factor of $factor to a scale of $scale", ({ factor, scale }) => {
    expect(scaleZoom(NO_ZOOM, factor, { x: 200, y: 200 }, frame).scale).toBe(scale);
  });

  it("keeps the same part of the picture under the focal point", () => {
    const zoom = { scale: 2, offsetX: 40, offsetY: -20 };
    const focalPoint = { x: 300, y: 150 };

    const scaledZoom = scaleZoom(zoom, 2, focalPoint, frame);

    expect(toFramePoint(focalPoint, frame, scaledZoom, false)).toEqual(
      toFramePoint(focalPoint, frame, zoom, false),
    );
  });
});

describe("clampZoom", () => {
  it("stops a pan where the edge of the picture meets the edge of the stage", () => {
    expect(clampZoom({ scale: 4, offsetX: 900, offsetY: -900 }, frame, stageSize)).toEqual({
      scale: 4,
      offsetX: 600,
      offsetY: -200,
    });
  });

  it("does not pan along an axis on which the picture fits the stage", () => {
    expect(clampZoom({ scale: 1.5, offsetX: 30, offsetY: 30 }, frame, stageSize)).toEqual({
      scale: 1.5,
      offsetX: 30,
      offsetY: 0,
    });
  });
});

describe("toFramePoint", () => {
  it.each([
    { isMirrored: false, x: 0.25 },
    { isMirrored: true, x: 0.75 },
  ])("gives x $x with isMirrored $isMirrored", ({ isMirrored, x }) => {
    expect(toFramePoint({ x: 100, y: 150 }, frame, NO_ZOOM, isMirrored)).toEqual({ x, y: 0.25 });
  });
});

describe("clampPosition", () => {
  const bounds = { x: 10, y: 10, width: 300, height: 200 };

  it("moves a box inside the bounds", () => {
    expect(clampPosition({ x: 500, y: -50 }, { width: 100, height: 50 }, bounds)).toEqual({
      x: 210,
      y: 10,
    });
  });

  it("aligns a box that is larger than the bounds with their top left corner", () => {
    expect(clampPosition({ x: 50, y: 50 }, { width: 400, height: 400 }, bounds)).toEqual({
      x: 10,
      y: 10,
    });
  });
});
