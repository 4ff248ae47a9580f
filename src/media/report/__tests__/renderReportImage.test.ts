import { readFileSync } from "node:fs";

import { loadTestGraphics } from "@test/fakes/graphics";
import { RED_LINE } from "@test/fixtures/exportMarkers";
import { decodeImage } from "@test/support/decodeImage";

import { renderReportImage } from "../renderReportImage";

/** 320x180, filled with #808080. */
const frameBytes = readFileSync(require.resolve("@test/fixtures/frame.jpg"));

async function renderAndDecode() {
  return decodeImage(
    Buffer.from(renderReportImage(await loadTestGraphics(), frameBytes, RED_LINE), "base64"),
  );
}

describe("renderReportImage", () => {
  it("keeps the frame outside the drawing", async () => {
    expect((await renderAndDecode()).getColor(10, 10)).toBe("#808080");
  });

  it("paints the drawing over the frame", async () => {
    const { red, green } = (await renderAndDecode()).getRgba(160, 90);

    expect(red - green).toBeGreaterThan(50);
  });

  it("encodes a JPEG", async () => {
    expect(renderReportImage(await loadTestGraphics(), frameBytes, [])).toMatch(/^\/9j\//);
  });

  it("throws for bytes that are not an image", async () => {
    const graphics = await loadTestGraphics();

    expect(() => renderReportImage(graphics, new Uint8Array(8), [])).toThrow("is not an image");
  });
});
