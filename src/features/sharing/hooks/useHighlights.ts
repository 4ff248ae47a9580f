import { useState } from "react";

import { isMarkerSelected, type ExportRequest, type MarkerSelection } from "@/domain/exportRequest";
import { containsDictation, getHighlightRanges } from "@/domain/highlights";
import type { TimeRange } from "@/domain/timeRange";
import type { Video } from "@/domain/video";
import { useAppSelector } from "@/store/hooks";
import { useMarkers } from "@/store/markers/useMarkers";
import { selectSettings } from "@/store/settings/settingsSlice";

export type AudioOption = {
  includeAudio: boolean;
  /** Whether a note that was dictated for a marker outside the selection would be heard. */
  hasOtherDictation: boolean;
  onChange: (includeAudio: boolean) => void;
};

type Highlights = { request: ExportRequest; ranges: TimeRange[]; audio: AudioOption };

/** The user's choice of audio lasts until unmount, so key the caller by its selection. */
export function useHighlights(video: Video, selection: MarkerSelection): Highlights {
  const markers = useMarkers(video.id);
  const { leadInSec } = useAppSelector(selectSettings);
  const [audioOverride, setAudioOverride] = useState<boolean | null>(null);

  const selectedMarkers = markers.filter((marker) => isMarkerSelected(marker, selection));
  const otherMarkers = markers.filter((marker) => !isMarkerSelected(marker, selection));
  const ranges = getHighlightRanges(selectedMarkers, leadInSec * 1000, video.durationMs);
  const isFiltered = selection.studentId !== undefined || selection.markerId !== undefined;
  const hasOtherDictation = containsDictation(ranges, [
    ...otherMarkers.flatMap(({ dictation }) => dictation ?? []),
    ...(isFiltered ? video.deletedDictations : []),
  ]);
  const includeAudio = audioOverride ?? !hasOtherDictation;

  return {
    request: { kind: "highlights", videoId: video.id, selection, includeAudio },
    ranges,
    audio: { includeAudio, hasOtherDictation, onChange: setAudioOverride },
  };
}
