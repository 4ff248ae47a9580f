import { openStore } from "@/store/openStore";
import { createFakeServices } from "@test/fakes/fakeServices";

import { type LaunchOptions, seedLibrary } from "./seed";

/** Returns a store over fake services. */
export async function createTestStore(options: LaunchOptions = {}) {
  const services = options.services ?? (await createFakeServices());
  const { database, videos } = await seedLibrary(services, options);
  return { store: await openStore(services), services, database, videos };
}
