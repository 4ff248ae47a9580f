import { ServiceError } from "@/services/ServiceError";
import { abortAtProgress } from "@test/support/abortAtProgress";
import { silenceWarnings } from "@test/support/silenceWarnings";

import { selectIsFileRetained } from "../../videos/videoFilesSlice";
import { createExportHarness, createRequest, EXPORT_KINDS, VIDEO_ID } from "./exportHarness";

const FILE_EXTENSIONS = { burnIn: "mp4", highlights: "mp4", package: "floornote", report: "pdf" };

describe.each(EXPORT_KINDS)("runExport of kind %s", (kind) => {
  const request = createRequest(kind);
  const outputPath = `exports/Tuesday jazz - ${kind}.${FILE_EXTENSIONS[kind]}`;

  async function recordProgress() {
    const { startExport } = await createExportHarness();
    const values: number[] = [];
    await startExport(request, { onProgress: (progress) => values.push(progress) });
    return values;
  }

  it("leaves only its output", async () => {
    const { startExport, listCacheFiles } = await createExportHarness();

    await startExport(request);

    expect(listCacheFiles()).toEqual([outputPath]);
  });

  it("stores a finished job", async () => {
    const { startExport, database } = await createExportHarness();

    await startExport(request);

    expect(await database.exportJobs.listAll()).toMatchObject([
      { kind, state: "done", progress: 1, outputPath, error: null },
    ]);
  });

  it("reads a video that exists only in the gallery", async () => {
    const { startExport } = await createExportHarness({ location: "gallery" });

    await expect(startExport(request)).resolves.toMatchObject({ outputPath });
  });

  it("rejects a missing video", async () => {
    const { startExport } = await createExportHarness({ location: "none" });

    await expect(startExport(request)).rejects.toMatchObject({ code: "sourceUnavailable" });
  });

  it("reports increasing progress of at most 1", async () => {
    const values = await recordProgress();

    expect(values.length).toBeGreaterThan(1);
    expect(values.at(-1)).toBeLessThanOrEqual(1);
    expect(values).toEqual([...values].sort((first, second) => first - second));
  });

  it("rejects for lack of space before it does any work", async () => {
    const { startExport, services } = await createExportHarness();
    services.fileStorage.setFreeBytes(50e6);
    const onProgress = jest.fn();

    await expect(startExport(request, { onProgress })).rejects.toMatchObject({
      code: "insufficientSpace",
      freeBytes: 50e6,
    });
    expect(onProgress).not.toHaveBeenCalled();
  });

  it("leaves no file when it is cancelled at any progress event", async () => {
    for (const abortProgress of await recordProgress()) {
      const { startExport, listCacheFiles, services, database } = await createExportHarness();
      const options = abortAtProgress(abortProgress);

      await expect(startExport(request, options)).rejects.toMatchObject({ code: "cancelled" });

      expect([...listCacheFiles(), ...services.gallery.listAssetIds()]).toEqual([]);
      expect(await database.exportJobs.listAll()).toMatchObject([{ state: "cancelled" }]);
    }
  });

  it("leaves no file when the disk fills at any point", async () => {
    const { startExport, listCacheFiles, services } = await createExportHarness();
    // Another app takes the space after the check has passed.
    jest.spyOn(services.fileStorage, "getFreeBytes").mockReturnValue(64e9);
    let failureCount = 0;

    for (let freeBytes = 0; ; freeBytes += 500) {
      services.fileStorage.setFreeBytes(freeBytes);
      const [result] = await Promise.allSettled([startExport(request)]);
      if (result.status === "fulfilled") break;

      failureCount += 1;
      expect(result.reason).toMatchObject({ code: "storageFull" });
      expect(listCacheFiles()).toEqual([]);
    }
    expect(failureCount).toBeGreaterThan(3);
  });
});

describe("runExport", () => {
  const request = createRequest("burnIn");

  it("keeps the screen on while it runs", async () => {
    const { startExport, services } = await createExportHarness();
    const pause = services.burner.pauseNextExport();

    void startExport(request);
    await pause.reached;

    expect(services.device.keepAwakeCount).toBe(1);
  });

  it("retains the video's file while it runs", async () => {
    const { startExport, services, store } = await createExportHarness();
    const pause = services.burner.pauseNextExport();

    void startExport(request);
    await pause.reached;

    expect(selectIsFileRetained(store.getState(), VIDEO_ID)).toBe(true);
  });

  it("releases the screen after a failure", async () => {
    const { startExport, services } = await createExportHarness();
    services.burner.failNextExport(new Error("encoder failed"));

    await expect(startExport(request)).rejects.toThrow("encoder failed");

    expect(services.device.keepAwakeCount).toBe(0);
  });

  it("releases the video's file after a failure", async () => {
    const { startExport, services, store } = await createExportHarness();
    services.burner.failNextExport(new Error("encoder failed"));

    await expect(startExport(request)).rejects.toThrow("encoder failed");

    expect(selectIsFileRetained(store.getState(), VIDEO_ID)).toBe(false);
  });

  it("deletes the partial output of a failed export", async () => {
    const { startExport, services, listCacheFiles } = await createExportHarness();
    services.burner.failNextExport(new Error("encoder failed"));

    await expect(startExport(request)).rejects.toThrow("encoder failed");

    expect(listCacheFiles()).toEqual([]);
  });

  it("stores the error code and the progress of a failed job", async () => {
    const { startExport, services, database } = await createExportHarness();
    services.burner.failNextExport(new ServiceError("interrupted", "the app was suspended"));

    await expect(startExport(request)).rejects.toThrow("suspended");

    expect(await database.exportJobs.listAll()).toMatchObject([
      { state: "failed", error: "interrupted", progress: 0.5 },
    ]);
  });

  it("takes a report's frame from inside the video for a marker past its end", async () => {
    const { startExport, services } = await createExportHarness({
      durationMs: 60_000,
      markers: [{ timeMs: 75_000 }],
    });
    const saveFrames = jest.spyOn(services.frameExtractor, "saveFrames");

    await startExport(createRequest("report"));

    expect(saveFrames.mock.lastCall?.[1]).toMatchObject([{ timeMs: 59_500 }]);
  });

  it("queues a job while another is running", async () => {
    const { startExport, services, database } = await createExportHarness();
    const pause = services.burner.pauseNextExport();

    void startExport(request);
    void startExport(createRequest("highlights"));
    await pause.reached;

    expect(await database.exportJobs.listAll()).toMatchObject([
      { kind: "burnIn", state: "running" },
      { kind: "highlights", state: "queued" },
    ]);
  });

  it("runs a queued job after the one before it has failed", async () => {
    const { startExport, services } = await createExportHarness();
    services.burner.failNextExport(new Error("encoder failed"));

    const results = await Promise.allSettled([startExport(request), startExport(request)]);

    expect(results).toMatchObject([{ status: "rejected" }, { status: "fulfilled" }]);
  });

  it("does not start a job that was cancelled while queued", async () => {
    const { startExport, services } = await createExportHarness();

    await expect(startExport(request, { signal: AbortSignal.abort() })).rejects.toMatchObject({
      code: "cancelled",
    });
    expect(services.burner.calls).toEqual([]);
  });

  it("returns the output even if the job's row cannot be updated", async () => {
    const { startExport, services } = await createExportHarness();
    await services.sqlConnection.execute(
      `CREATE TRIGGER reject_update BEFORE UPDATE ON export_jobs
       BEGIN SELECT RAISE(FAIL, 'full'); END`,
      [],
    );
    silenceWarnings();

    await expect(startExport(request)).resolves.toMatchObject({ fileType: "video" });
  });
});
