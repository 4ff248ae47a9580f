import { transitionExport, type ExportState } from "../exportState";

const HALFWAY: ExportState = { status: "running", progress: 0.5 };

describe("transitionExport", () => {
  it("does not move the progress backward", () => {
    expect(transitionExport(HALFWAY, { type: "progress", progress: 0.4 })).toBe(HALFWAY);
  });

  it("does not restart a running export", () => {
    expect(transitionExport(HALFWAY, { type: "start" })).toBe(HALFWAY);
  });

  it.each<ExportState>([{ status: "saving" }, { status: "failed", failure: { code: "unknown" } }])(
    "ignores a late progress event with status $status",
    (state) => {
      expect(transitionExport(state, { type: "progress", progress: 0.9 })).toBe(state);
    },
  );
});
