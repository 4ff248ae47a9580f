import fc from "fast-check";

import { createMarker, createVideo } from "@test/fixtures/models";
import { createMarkersJson } from "@test/fixtures/packageFile";

import { decodeMarkersFile, encodeMarkersFile } from "../markersFile";

function decodeText(text: string) {
  return decodeMarkersFile(Buffer.from(text));
}

function decodeMarker(marker: object) {
  return decodeText(createMarkersJson({ markers: [marker] })).markers[0];
}

function createMarkerList(markerCount: number) {
  return Array.from({ length: markerCount }, (_, timeMs) => ({ timeMs }));
}

describe("encodeMarkersFile", () => {
  it("writes a marker past the end at durationMs", () => {
    const markers = [createMarker({ timeMs: 50_000 })];

    const bytes = encodeMarkersFile({
      ...createVideo({ durationMs: 30_000 }),
      markers,
      students: [],
    });

    expect(decodeMarkersFile(bytes).markers).toMatchObject([{ timeMs: 30_000 }]);
  });
});

describe("decodeMarkersFile", () => {
  it("restores any time and note that encodeMarkersFile wrote", () => {
    fc.assert(
      fc.property(fc.nat(), fc.string({ unit: "binary" }), (timeMs, note) => {
        const markers = [createMarker({ timeMs, note })];

        const bytes = encodeMarkersFile({
          ...createVideo({ durationMs: timeMs }),
          markers,
          students: [],
        });

        expect(decodeMarkersFile(bytes).markers).toMatchObject([{ timeMs, note }]);
      }),
    );
  });

  it("ignores a byte-order mark", () => {
    expect(decodeText(`\uFEFF${createMarkersJson()}`).title).toBe("Tuesday jazz");
  });

  it("ignores unknown keys", () => {
    const markers = [{ timeMs: 102_300, note: "left arm late", rating: 5 }];

    expect(decodeText(createMarkersJson({ studio: "B", markers }))).toEqual(
      decodeText(createMarkersJson()),
    );
  });

  it.each([undefined, null])("reads the note %p as blank", (note) => {
    expect(decodeMarker({ timeMs: 1000, note })?.note).toBe("");
  });

  it("replaces a line break in the title with a space", () => {
    expect(decodeText(createMarkersJson({ title: "Tuesday\r\njazz" })).title).toBe("Tuesday jazz");
  });

  it("rounds a fractional timeMs", () => {
    expect(decodeMarker({ timeMs: 102_299.99 })?.timeMs).toBe(102_300);
  });

  it("keeps a marker whose drawing is invalid", () => {
    expect(decodeMarker({ timeMs: 1000, note: "arms", drawing: [{ tool: "star" }] })).toMatchObject(
      { note: "arms", drawing: null },
    );
  });

  it("accepts 10,000 markers", () => {
    const json = createMarkersJson({ markers: createMarkerList(10_000) });

    expect(decodeText(json).markers).toHaveLength(10_000);
  });

  it.each([
    ["format 2", { format: 2 }, "newerFormat"],
    ["format 2 with another structure", { format: 2, markers: "v2" }, "newerFormat"],
    ["format 0", { format: 0 }, "invalidMarkersFile"],
    ["a string format", { format: "1" }, "invalidMarkersFile"],
    ["no format", { format: undefined }, "invalidMarkersFile"],
    ["no markers key", { markers: undefined }, "invalidMarkersFile"],
    ["a negative timeMs", { markers: [{ timeMs: -1 }] }, "invalidMarkersFile"],
    ["a string timeMs", { markers: [{ timeMs: "01:42" }] }, "invalidMarkersFile"],
    ["a numeric note", { markers: [{ timeMs: 0, note: 7 }] }, "invalidMarkersFile"],
    ["10,001 markers", { markers: createMarkerList(10_001) }, "oversizedMarkersFile"],
  ])("rejects %s", (_description, fields, code) => {
    expect(() => decodeText(createMarkersJson(fields))).toThrow(
      expect.objectContaining({ code }) as Error,
    );
  });

  it.each([
    ["truncated JSON", Buffer.from(createMarkersJson().slice(0, -1))],
    ["a null root", Buffer.from("null")],
    ["Latin-1 text", Buffer.from(createMarkersJson({ title: "Plié drills" }), "latin1")],
  ])("rejects %s", (_description, bytes) => {
    expect(() => decodeMarkersFile(bytes)).toThrow(
      expect.objectContaining({ code: "invalidMarkersFile" }) as Error,
    );
  });
});
