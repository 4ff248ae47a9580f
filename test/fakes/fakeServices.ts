import type { Services } from "@/services/services";
import type { SqlConnection } from "@/services/sqlConnection";

import { createFakeAudio } from "./fakeAudio";
import { createFakeBurner } from "./fakeBurner";
import { createFakeCamera } from "./fakeCamera";
import { createFakeDevice } from "./fakeDevice";
import { createFakeFileStorage } from "./fakeFileStorage";
import { createFakeFrameExtractor } from "./fakeFrameExtractor";
import { createFakeGallery } from "./fakeGallery";
import { createFakeIncomingFiles } from "./fakeIncomingFiles";
import { createFakePermissions } from "./fakePermissions";
import { createFakeSharing } from "./fakeSharing";
import { loadTestGraphics } from "./graphics";
import { createScriptedSpeechEngine } from "./scriptedSpeechEngine";
import { createSqlConnection } from "./sqlConnection";

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

/** Returns the services of one simulated phone, each with the controls that tests need. */
export async function createFakeServices(connection?: SqlConnection) {
  const sqlConnection = connection ?? (await createSqlConnection());
  const fileStorage = createFakeFileStorage();
  const permissions = createFakePermissions();
  const gallery = createFakeGallery(fileStorage, permissions);
  const preferenceValues = new Map<string, string>();

  const services = {
    audio: createFakeAudio(),
    burner: createFakeBurner(fileStorage, (uri) =>
      uri.startsWith("file:") ? fileStorage.getBytes(uri) : gallery.getAssetBytes(uri),
    ),
    camera: createFakeCamera(fileStorage),
    device: createFakeDevice(),
    fileStorage,
    frameExtractor: createFakeFrameExtractor(fileStorage),
    gallery,
    incomingFiles: createFakeIncomingFiles(fileStorage),
    permissions,
    preferences: {
      getItem: async (key: string) => preferenceValues.get(key) ?? null,
      setItem: async (key: string, value: string) => {
        preferenceValues.set(key, value);
      },
    },
    sharing: createFakeSharing(fileStorage),
    speechEngine: createScriptedSpeechEngine(),
    loadGraphics: loadTestGraphics,
    openSqlConnection: async () => sqlConnection,
  } satisfies Services;
  return { ...services, sqlConnection };
}
