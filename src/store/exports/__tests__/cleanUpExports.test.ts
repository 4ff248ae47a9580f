import { cleanUpExports } from "../cleanUpExports";
import { createExportHarness, createRequest } from "./exportHarness";

const MINUTE_MS = 60_000;

async function cleanUpAfterCrash() {
  const harness = await createExportHarness();
  const pause = harness.services.burner.pauseNextExport();
  void harness.startExport(createRequest("burnIn"));
  void harness.startExport(createRequest("highlights"));
  await pause.reached;
  await harness.store.dispatch(cleanUpExports());
  return harness;
}

async function cleanUpAfterExport(elapsedMs: number) {
  const harness = await createExportHarness();
  await harness.startExport(createRequest("package"));
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + elapsedMs);
  await harness.store.dispatch(cleanUpExports());
  return harness;
}

describe("cleanUpExports", () => {
  it("fails the running and queued jobs of a crashed launch", async () => {
    const { database } = await cleanUpAfterCrash();

    const failedJob = { state: "failed", error: "interrupted" };
    expect(await database.exportJobs.listAll()).toMatchObject([failedJob, failedJob]);
  });

  it("deletes the partial files of a crashed launch", async () => {
    expect((await cleanUpAfterCrash()).listCacheFiles()).toEqual([]);
  });

  it.each([
    ["keeps", 59, 1],
    ["deletes", 60, 0],
  ])("%s an output and its job after %d minutes", async (_verb, minuteCount, expectedCount) => {
    const { database, listCacheFiles } = await cleanUpAfterExport(minuteCount * MINUTE_MS);

    expect(listCacheFiles()).toHaveLength(expectedCount);
    expect(await database.exportJobs.listAll()).toHaveLength(expectedCount);
  });
});
