import type { Services } from "@/services/services";

import { openPreviewConnection } from "../installation";
import { audio } from "./audio";
import { burner } from "./burner";
import { camera } from "./camera";
import { device } from "./device";
import { fileStorage } from "./fileStorage";
import { frameExtractor } from "./frameExtractor";
import { gallery } from "./gallery";
import { loadGraphics } from "./graphics";
import { incomingFiles } from "./incomingFiles";
import { permissions } from "./permissions";
import { preferences } from "./preferences";
import { sharing } from "./sharing";
import { createSpeechEngine } from "./speechEngine";

export function createPreviewServices(): Services {
  return {
    audio,
    burner,
    camera,
    device,
    fileStorage,
    frameExtractor,
    gallery,
    incomingFiles,
    permissions,
    preferences,
    sharing,
    speechEngine: createSpeechEngine(),
    loadGraphics,
    openSqlConnection: openPreviewConnection,
  };
}
