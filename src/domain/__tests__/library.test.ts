import { createVideo } from "@test/fixtures/models";

import {
  getDeletionOutcome,
  getTitleFromFileName,
  hasDifferentDuration,
  normalizeTitle,
} from "../library";

describe("normalizeTitle", () => {
  it("collapses and trims whitespace", () => {
    expect(normalizeTitle("  Tuesday \n jazz ")).toBe("Tuesday jazz");
  });

  it("truncates to 80 code points", () => {
    expect(normalizeTitle("💃".repeat(81))).toBe("💃".repeat(80));
  });
});

describe("getTitleFromFileName", () => {
  it.each([
    ["Spring show v1.2.MOV", "Spring show v1.2"],
    ["IMG_0412.mp4", "IMG_0412"],
    ["1000004521.mp4", null],
    ["0B6F1C52-7A3E-4D19-9C40-5E2A8D71F3B6.mov", null],
    [".mp4", null],
    [null, null],
  ])("maps %j to %j", (fileName, expectedTitle) => {
    expect(getTitleFromFileName(fileName)).toBe(expectedTitle);
  });
});

describe("hasDifferentDuration", () => {
  it.each([
    [61_000, false],
    [61_001, true],
    [59_000, false],
    [58_999, true],
  ])("compares 60000 ms with %d ms as %s", (replacementMs, isDifferent) => {
    expect(hasDifferentDuration(60_000, replacementMs)).toBe(isDifferent);
  });
});

describe("getDeletionOutcome", () => {
  it.each([
    [{ origin: "recorded", galleryAssetId: "ph://1" }, "galleryCopyRetained"],
    [{ origin: "recorded", galleryAssetId: null }, "onlyCopyDeleted"],
    [{ origin: "received", galleryAssetId: null }, "onlyCopyDeleted"],
    [{ origin: "imported", galleryAssetId: null }, "originalRetained"],
    [{ status: "missing", galleryAssetId: "ph://1" }, "alreadyMissing"],
  ] as const)("maps %j to %s", (fields, expectedOutcome) => {
    expect(getDeletionOutcome(createVideo(fields))).toBe(expectedOutcome);
  });
});
