import type { FakeServices } from "@test/fakes/fakeServices";

/** An `error` rejects one step. From a `crash` on, no step runs or settles. */
export type Fault = { kind: "error" | "crash"; stepIndex: number };

/** Wraps `services` so that each call that a recording makes to storage is a step that can fail. */
export function createFaultInjector(services: FakeServices) {
  const { fileStorage, frameExtractor, gallery, sqlConnection } = services;
  const steps: string[] = [];
  let fault: Fault | null = null;

  async function crash(): Promise<never> {
    // SQLite discards the open transaction of a terminated process. Without one, this statement fails.
    await Promise.allSettled([sqlConnection.execute("ROLLBACK", [])]);
    return new Promise(() => undefined);
  }

  function createStep<Arguments extends unknown[], Result>(
    name: string,
    operation: (...parameters: Arguments) => Promise<Result>,
  ) {
    return async (...parameters: Arguments) => {
      const stepIndex = steps.push(name) - 1;
      if (fault?.kind === "crash" && stepIndex >= fault.stepIndex) return crash();
      if (stepIndex === fault?.stepIndex) throw new Error(`injected failure of ${name}`);
      return operation(...parameters);
    };
  }

  const connection = { ...sqlConnection, execute: createStep("execute", sqlConnection.execute) };
  const wrappedServices: FakeServices = {
    ...services,
    openSqlConnection: async () => connection,
    fileStorage: {
      ...fileStorage,
      deleteEntry: createStep("deleteEntry", fileStorage.deleteEntry),
      getFileSize: createStep("getFileSize", fileStorage.getFileSize),
      listFiles: createStep("listFiles", fileStorage.listFiles),
      moveFile: createStep("moveFile", fileStorage.moveFile),
      openForReading: createStep("openForReading", fileStorage.openForReading),
    },
    frameExtractor: {
      ...frameExtractor,
      saveThumbnail: createStep("saveThumbnail", frameExtractor.saveThumbnail),
    },
    gallery: {
      ...gallery,
      getAvailability: createStep("getAvailability", gallery.getAvailability),
      getReadableUri: createStep("getReadableUri", gallery.getReadableUri),
      saveVideo: createStep("saveVideo", gallery.saveVideo),
    },
  };

  return {
    services: wrappedServices,
    steps,
    /** Makes the next call step 0. */
    startCounting(nextFault: Fault | null) {
      steps.length = 0;
      fault = nextFault;
    },
  };
}
