import type { Drawing } from "@/domain/drawing";
import { buildDrawingGeometry } from "@/domain/drawingGeometry";
import type { Size } from "@/domain/videoViewport";
import { drawingColors } from "@/theme/palette";
import { loadTestGraphics } from "@test/fakes/graphics";
import { LONG_NOTE, RED_LINE } from "@test/fixtures/exportMarkers";
import { decodeImage } from "@test/support/decodeImage";

import { isCaptionTruncated } from "../paintCaption";
import { renderOverlay } from "../renderOverlay";

const LANDSCAPE = { width: 1280, height: 720 };
const PORTRAIT = { width: 720, height: 1280 };

async function renderAndDecode(text: string, frame: Size, drawing: Drawing = []) {
  return decodeImage(renderOverlay(await loadTestGraphics(), { text, drawing }, frame));
}

describe.each([
  // Each `word` is wider than half a line, so that it wraps onto a line of its own.
  { orientation: "landscape", frame: LANDSCAPE, maxLineCount: 2, word: "m".repeat(20) },
  { orientation: "portrait", frame: PORTRAIT, maxLineCount: 3, word: "m".repeat(12) },
])("a caption in $orientation", ({ frame, maxLineCount, word }) => {
  function createText(lineCount: number) {
    return Array.from({ length: lineCount }, () => word).join(" ");
  }

  async function getBackgroundBottom(lineCount: number) {
    return (await renderAndDecode(createText(lineCount), frame)).findPaintedBounds().bottom;
  }

  it("has the size of the frame", async () => {
    expect(await renderAndDecode("arms", frame)).toMatchObject(frame);
  });

  it.each(["arms", LONG_NOTE, "m".repeat(2000)])(
    "is centered in the top quarter, inside the margins (%#)",
    async (text) => {
      const background = (await renderAndDecode(text, frame)).findPaintedBounds();

      expect(background.left).toBeGreaterThan(20);
      expect(Math.abs(frame.width - background.right - background.left)).toBeLessThanOrEqual(1);
      expect(background.bottom).toBeLessThan(frame.height / 4);
    },
  );

  it.each(["arms", LONG_NOTE, "m".repeat(2000)])(
    "has white text inside its background (%#)",
    async (text) => {
      const image = await renderAndDecode(text, frame);
      const background = image.findPaintedBounds();
      const glyphs = image.findWhiteBounds();

      expect(glyphs.right).toBeGreaterThan(glyphs.left);
      expect(
        Math.min(
          glyphs.left - background.left,
          background.right - glyphs.right,
          glyphs.top - background.top,
          background.bottom - glyphs.bottom,
        ),
      ).toBeGreaterThan(10);
    },
  );

  it("has a dark, nearly opaque background", async () => {
    const image = await renderAndDecode("arms", frame);
    const { red, green, blue, alpha } = image.getRgba(
      frame.width / 2,
      image.findPaintedBounds().top + 3,
    );

    expect(Math.max(red, green, blue)).toBeLessThan(50);
    expect(alpha).toBeGreaterThan(200);
  });

  it(`grows to ${maxLineCount} lines`, async () => {
    expect(await getBackgroundBottom(maxLineCount)).toBeGreaterThan(
      await getBackgroundBottom(maxLineCount - 1),
    );
  });

  it(`does not grow past ${maxLineCount} lines`, async () => {
    expect(await getBackgroundBottom(maxLineCount + 1)).toBe(
      await getBackgroundBottom(maxLineCount),
    );
  });

  it("ends a truncated text with an ellipsis", async () => {
    const completeImage = await renderAndDecode(createText(maxLineCount), frame);
    const truncatedImage = await renderAndDecode(createText(maxLineCount + 1), frame);

    expect(truncatedImage.findWhiteBounds().right).toBeGreaterThan(
      completeImage.findWhiteBounds().right,
    );
  });

  it.each([
    [maxLineCount, false],
    [maxLineCount + 1, true],
  ])("with %d lines has isCaptionTruncated %s", async (lineCount, expected) => {
    expect(isCaptionTruncated(await loadTestGraphics(), createText(lineCount), frame)).toBe(
      expected,
    );
  });
});

describe("a drawing", () => {
  it.each([LANDSCAPE, PORTRAIT])(
    "is painted at its fractions of a $width x $height frame",
    async (frame) => {
      const image = await renderAndDecode("arms", frame, RED_LINE);

      expect(
        [0.2, 0.25, 0.75, 0.8].map((x) => image.getColor(x * frame.width, frame.height / 2)),
      ).toEqual(["#00000000", drawingColors.red, drawingColors.red, "#00000000"]);
    },
  );

  it("leaves the inside of a circle transparent", async () => {
    const circle: Drawing = [
      {
        tool: "circle",
        color: "green",
        points: [
          { x: 0.5, y: 0.5 },
          { x: 0.6, y: 0.5 },
        ],
      },
    ];
    const image = await renderAndDecode("arms", LANDSCAPE, circle);

    expect([image.getColor(640, 360), image.getColor(640, 360 + 128)]).toEqual([
      "#00000000",
      drawingColors.green,
    ]);
  });

  it("has an angle's degrees on the background that the geometry specifies", async () => {
    const angle: Drawing = [
      {
        tool: "angle",
        color: "yellow",
        points: [
          { x: 0.5, y: 0.3 },
          { x: 0.5, y: 0.7 },
          { x: 0.8, y: 0.7 },
        ],
      },
    ];
    const { labels } = buildDrawingGeometry(angle, { ...LANDSCAPE, isMirrored: false });
    const image = await renderAndDecode("arms", LANDSCAPE, angle);

    const centerRowColors = labels.flatMap(({ background }) =>
      Array.from({ length: background.width }, (_, offset) =>
        image.getColor(background.x + offset, background.y + background.height / 2),
      ),
    );
    expect(centerRowColors).toContain(drawingColors.yellow);
  });
});
