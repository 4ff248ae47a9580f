import type { Audio } from "./audio";
import type { Burner } from "./burner";
import type { Camera } from "./camera";
import type { Device } from "./device";
import type { FileStorage } from "./fileStorage";
import type { FrameExtractor } from "./frameExtractor";
import type { Gallery } from "./gallery";
import type { Graphics } from "./graphics";
import type { IncomingFiles } from "./incomingFiles";
import type { Permissions } from "./permissions";
import type { Preferences } from "./preferences";
import type { Sharing } from "./sharing";
import type { SpeechEngine } from "./speechEngine";
import type { SqlConnection } from "./sqlConnection";

/** Every dependency on the device. An entry point passes an implementation to `registerApp`. */
export type Services = {
  audio: Audio;
  burner: Burner;
  camera: Camera;
  device: Device;
  fileStorage: FileStorage;
  frameExtractor: FrameExtractor;
  gallery: Gallery;
  incomingFiles: IncomingFiles;
  permissions: Permissions;
  preferences: Preferences;
  sharing: Sharing;
  speechEngine: SpeechEngine;
  loadGraphics: () => Promise<Graphics>;
  openSqlConnection: () => Promise<SqlConnection>;
};
