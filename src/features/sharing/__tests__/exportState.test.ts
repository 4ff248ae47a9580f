import { transitionExport, type ExportState } from "../exportState";

const RUNNING_STATE: ExportState = { status: "running", progress: 0.5 };

describe("transitionExport", () => {
  it("does not move the progress backward", () => {
    expect(transitionExport(RUNNING_STATE, { type: "progress", progress: 0.4 })).toBe(
      RUNNING_STATE,
    );
  });

  it("does not restart a running export", () => {
    expect(transitionExport(RUNNING_STATE, { type: "start" })).toBe(RUNNING_STATE);
  });

  it.each<ExportState>([{ status: "saving" }, { status: "failed", failure: { code: "unknown" } }])(
    "ignores a late progress event with status $status",
    (state) => {
      expect(transitionExport(state, { type: "progress", progress: 0.9 })).toBe(state);
    },
  );
});
