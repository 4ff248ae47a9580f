import * as v from "valibot";

import { parseDrawing } from "@/domain/drawingSchema";
import { type Marker, numberMarkers } from "@/domain/marker";
import type { Student } from "@/domain/student";
import type { Video } from "@/domain/video";

import { PackageError } from "./PackageError";

const FORMAT_VERSION = 1;
const MAX_MARKER_COUNT = 10_000;

const wholeNumberSchema = v.pipe(v.number(), v.finite(), v.minValue(0), v.transform(Math.round));

const singleLineSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/\p{Cc}+/gu, " ").trim()),
);

const timeRangeSchema = v.object({ startMs: wholeNumberSchema, endMs: wholeNumberSchema });
const versionSchema = v.object({ format: v.number() });
const markerListSchema = v.object({ markers: v.array(v.unknown()) });

const markerSchema = v.object({
  timeMs: wholeNumberSchema,
  note: v.nullish(v.string(), ""),
  students: v.nullish(v.array(v.string()), []),
  dictation: v.nullish(timeRangeSchema, null),
  /** Null if the file has an invalid drawing. */
  drawing: v.nullish(v.pipe(v.unknown(), v.transform(parseDrawing)), []),
});

const markersFileSchema = v.object({
  format: v.literal(FORMAT_VERSION),
  title: v.nullish(singleLineSchema, ""),
  durationMs: v.nullish(wholeNumberSchema, 0),
  width: v.nullish(wholeNumberSchema, 0),
  height: v.nullish(wholeNumberSchema, 0),
  markers: v.array(markerSchema),
  deletedDictations: v.nullish(v.array(timeRangeSchema), []),
});

export type PackageMarker = v.InferOutput<typeof markerSchema>;

/** The content of markers.json, with a default for each absent key. */
export type MarkersFile = v.InferOutput<typeof markersFileSchema>;

export type MarkersFileSource = Pick<
  Video,
  "title" | "durationMs" | "width" | "height" | "deletedDictations"
> & {
  markers: readonly Marker[];
  /** Only the names of students who are tagged in `markers` are written. */
  students: readonly Student[];
};

function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

export function encodeMarkersFile(source: MarkersFileSource): Uint8Array {
  const { title, durationMs, width, height } = source;
  const namesById = new Map(source.students.map(({ id, name }) => [id, name]));
  const markers = numberMarkers(source.markers).map((marker) => ({
    // A relink to a shorter video can leave a marker past the end, which an import would reject.
    timeMs: Math.min(marker.timeMs, durationMs),
    note: marker.note,
    students: omitIfEmpty(marker.studentIds.flatMap((id) => namesById.get(id) ?? [])),
    dictation: marker.dictation ?? undefined,
    drawing: omitIfEmpty(marker.drawing),
  }));
  const deletedDictations = omitIfEmpty(source.deletedDictations);
  const content = {
    format: FORMAT_VERSION,
    title,
    durationMs,
    width,
    height,
    markers,
    deletedDictations,
  };
  return new TextEncoder().encode(JSON.stringify(content));
}

function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new PackageError("invalidMarkersFile", "markers.json is not UTF-8 JSON", { cause });
  }
}

/** Throws a `PackageError` if `bytes` is not a valid markers.json of `FORMAT_VERSION`. */
export function decodeMarkersFile(bytes: Uint8Array): MarkersFile {
  const content = decodeJson(bytes);
  if (v.is(versionSchema, content) && content.format > FORMAT_VERSION) {
    throw new PackageError("newerFormat", `format ${content.format} exceeds ${FORMAT_VERSION}`);
  }
  if (v.is(markerListSchema, content) && content.markers.length > MAX_MARKER_COUNT) {
    throw new PackageError(
      "oversizedMarkersFile",
      `marker count ${content.markers.length} exceeds ${MAX_MARKER_COUNT}`,
    );
  }

  const result = v.safeParse(markersFileSchema, content, { abortEarly: true });
  if (!result.success) {
    const keyPath = v.getDotPath(result.issues[0]) ?? "the root";
    throw new PackageError("invalidMarkersFile", `markers.json has an invalid value at ${keyPath}`);
  }
  return result.output;
}
