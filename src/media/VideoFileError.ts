import { CodedError } from "@/lib/CodedError";

export const VIDEO_FILE_ERROR_CODES = ["noVideoTrack", "damagedVideo", "unknownContainer"] as const;

/** The file was read, and its content is not a playable MP4 or QuickTime video. */
export class VideoFileError extends CodedError<(typeof VIDEO_FILE_ERROR_CODES)[number]> {}
