import { act, screen } from "@testing-library/react-native";

import type { Database } from "@/database/database";
import type { FakeServices } from "@test/fakes/fakeServices";
import { advanceTime, renderApp } from "@test/harness/renderApp";
import { listStoredVideos } from "@test/support/storedData";

export async function deliverFile(services: FakeServices, bytes: Uint8Array) {
  const uri = await act(() => services.incomingFiles.deliverFile(bytes));
  await advanceTime(0);
  return uri;
}

export async function renderWithDelivery(bytes: Uint8Array) {
  const app = await renderApp();
  return { ...app, uri: await deliverFile(app.services, bytes) };
}

/** Suspends the next import or export at its checksum until the returned function is called. */
export function suspendNextChecksum({ fileStorage }: FakeServices) {
  const { computeCrc32 } = fileStorage;
  let resume: () => void;
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  jest.spyOn(fileStorage, "computeCrc32").mockImplementationOnce(async (uri, options) => {
    await resumed;
    return computeCrc32(uri, options);
  });
  return async () => {
    await act(() => resume());
    await advanceTime(0);
  };
}

export async function listReceivedTitles(database: Database) {
  const videos = await listStoredVideos(database);
  return videos
    .filter(({ origin }) => origin === "received")
    .map(({ title }) => title)
    .sort();
}

export async function expectPlayer(title: string) {
  expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next marker" })).toBeOnTheScreen();
}
