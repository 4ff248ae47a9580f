import type { Marker, MarkerSource, TranscriptionState } from "@/domain/marker";
import type { TimeRange } from "@/domain/timeRange";
import { logError } from "@/lib/logError";
import { createTaskQueue } from "@/lib/taskQueue";

import { addMarker, saveTranscript } from "../markers/markerThunks";
import type { AppThunk } from "../types";
import { recorderChanged } from "./recorderSlice";

type MarkerSpeech = {
  text: string;
  transcriptionState: TranscriptionState;
  range: TimeRange | null;
};

export type MarkerWriter = {
  /** Returns a function that writes the speech for this marker, replacing its earlier calls. */
  writeMarker: (timeMs: number, source: MarkerSource) => (speech: MarkerSpeech) => void;
  /** Resolves when every write so far has ended. */
  waitForWrites: () => Promise<void>;
};

/** Appends `speech` to the note that `marker` had when a new marker was merged into it. */
function appendSpeech(marker: Marker, speech: MarkerSpeech): AppThunk<Promise<void>> {
  const { text, transcriptionState, range } = speech;
  const note = `${marker.note} ${text}`.trim();
  return saveTranscript({
    videoId: marker.videoId,
    markerId: marker.id,
    note,
    transcriptionState:
      transcriptionState === "failed" && note !== "" ? "done" : transcriptionState,
    dictation: range
      ? { startMs: marker.dictation?.startMs ?? range.startMs, endMs: range.endMs }
      : marker.dictation,
  });
}

/** Writes markers and notes in call order and reports each outcome. A failure ends no recording. */
export function createMarkerWriter(videoId: string): AppThunk<MarkerWriter> {
  return (dispatch) => {
    const enqueueTask = createTaskQueue();

    function enqueueWrite(write: () => Promise<unknown>): void {
      enqueueTask(write).catch((error: unknown) => {
        logError("writeMarker", error);
        dispatch(recorderChanged({ feedback: { type: "writeFailed" } }));
      });
    }

    async function insertMarker(timeMs: number, source: MarkerSource): Promise<Marker> {
      const { marker, isMerged } = await dispatch(addMarker({ videoId, timeMs, source }));
      const type = isMerged ? "merged" : "added";
      dispatch(
        recorderChanged({ feedback: { type, markerNumber: marker.number, timeMs: marker.timeMs } }),
      );
      return marker;
    }

    return {
      writeMarker(timeMs, source) {
        let marker: Marker | undefined;

        /** Retries an insert that failed. */
        async function ensureMarker(): Promise<Marker> {
          marker ??= await insertMarker(timeMs, source);
          return marker;
        }

        enqueueWrite(ensureMarker);

        let latestSpeech: MarkerSpeech | undefined;
        return (speech) => {
          latestSpeech = speech;
          enqueueWrite(async () => {
            // Outdated writes are skipped, so that a slow disk does not delay the next marker.
            if (speech === latestSpeech) await dispatch(appendSpeech(await ensureMarker(), speech));
          });
        };
      },
      waitForWrites: () => enqueueTask(() => Promise.resolve()),
    };
  };
}
