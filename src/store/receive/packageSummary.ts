import { MAX_NOTE_LENGTH } from "@/domain/marker";
import { MAX_TITLE_LENGTH } from "@/domain/video";
import { countCharacters } from "@/lib/text";
import type { OpenedPackage } from "@/media/package/openPackage";

/** What is known about a package before its video is extracted. */
export type PackageSummary = {
  title: string;
  markerCount: number;
  sizeBytes: number;
  isTitleTooLong: boolean;
  tooLongNoteCount: number;
};

export function summarizePackage(
  { markersFile: { title, markers }, videoSizeBytes }: OpenedPackage,
  defaultTitle: string,
): PackageSummary {
  return {
    title: title === "" ? defaultTitle : title,
    markerCount: markers.length,
    sizeBytes: videoSizeBytes,
    isTitleTooLong: countCharacters(title) > MAX_TITLE_LENGTH,
    tooLongNoteCount: markers.filter(({ note }) => countCharacters(note) > MAX_NOTE_LENGTH).length,
  };
}
