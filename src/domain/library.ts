import { truncateCharacters } from "@/lib/text";

import { MAX_TITLE_LENGTH, type Video } from "./video";

const RELINK_TOLERANCE_MS = 1000;
/** Pickers report a media id or a UUID when the file has no name of its own. */
const GENERATED_NAME_PATTERN = /^(\d*|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/i;

/** What remains of a video's footage after the video is deleted from the app. */
export type DeletionOutcome =
  "galleryCopyRetained" | "originalRetained" | "onlyCopyDeleted" | "alreadyMissing";

/** Returns `text` on one line, trimmed and within `MAX_TITLE_LENGTH`. */
export function normalizeTitle(text: string): string {
  return truncateCharacters(text.replace(/\s+/g, " ").trim(), MAX_TITLE_LENGTH).trimEnd();
}

/** Returns null if `fileName` holds nothing that a person would recognize. */
export function getTitleFromFileName(fileName: string | null): string | null {
  const title = normalizeTitle((fileName ?? "").replace(/\.\w{3,4}$/, ""));
  return GENERATED_NAME_PATTERN.test(title) ? null : title;
}

export function hasDifferentDuration(originalMs: number, replacementMs: number): boolean {
  return Math.abs(originalMs - replacementMs) > RELINK_TOLERANCE_MS;
}

export function getDeletionOutcome(video: Video): DeletionOutcome {
  if (video.status === "missing") return "alreadyMissing";
  if (video.origin === "imported") return "originalRetained";
  return video.galleryAssetId === null ? "onlyCopyDeleted" : "galleryCopyRetained";
}
