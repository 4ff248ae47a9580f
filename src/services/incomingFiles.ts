import type { Unsubscribe } from "./common";
import type { ReadableFile } from "./fileStorage";

export type IncomingFiles = {
  /**
   * Reports the URI of each file that another app opens in this one, starting with the file that
   * launched the app. The system can deliver one URI several times.
   */
  subscribe: (listener: (uri: string) => void) => Unsubscribe;
  /** Opens the system file picker. Returns null if the user cancels. */
  pickFile: () => Promise<string | null>;
  /** Opens an incoming file for random access, through a temporary copy if it is not seekable. */
  open: (uri: string) => Promise<ReadableFile>;
  /** Deletes the copies that the system or `open` made for the app, never the user's own file. */
  release: (uri: string) => Promise<void>;
};
