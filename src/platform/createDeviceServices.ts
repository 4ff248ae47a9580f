import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Services } from "@/services/services";

import { createAudio } from "./audio";
import { createBurner } from "./burner";
import { createCamera } from "./camera";
import { createDevice } from "./device";
import { createFileStorage } from "./fileStorage";
import { createFrameExtractor } from "./frameExtractor";
import { createGallery } from "./gallery";
import { createGraphicsLoader } from "./graphics";
import { createIncomingFiles } from "./incomingFiles";
import { createPermissions } from "./permissions";
import { createSharing } from "./sharing";
import { createSpeechEngine } from "./speechEngine";
import { openSqlConnection } from "./sqlConnection";

/** Stored in Documents/SQLite, which is part of the user's own iOS backup. */
const DATABASE_NAME = "floornote.db";

export function createDeviceServices(): Services {
  const device = createDevice();
  const fileStorage = createFileStorage();
  return {
    audio: createAudio(),
    burner: createBurner(device),
    camera: createCamera(fileStorage),
    device,
    fileStorage,
    frameExtractor: createFrameExtractor(fileStorage),
    gallery: createGallery(fileStorage),
    incomingFiles: createIncomingFiles(fileStorage),
    permissions: createPermissions(),
    preferences: AsyncStorage,
    sharing: createSharing(fileStorage),
    speechEngine: createSpeechEngine(),
    loadGraphics: createGraphicsLoader(),
    openSqlConnection: () => openSqlConnection(DATABASE_NAME),
  };
}
