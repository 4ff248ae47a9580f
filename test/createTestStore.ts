import { openStore } from "@/store/openStore";

import { createFakeServices, type FakeServices } from "./fakes/fakeServices";
import { type Seed, seedLibrary } from "./seed";

/** Returns a store over fake services. Passing an earlier store's `services` is a relaunch. */
export async function createTestStore(options: Seed & { services?: FakeServices } = {}) {
  const services = options.services ?? (await createFakeServices());
  const { database, videos } = await seedLibrary(services, options);
  return { store: await openStore(services), services, database, videos };
}
