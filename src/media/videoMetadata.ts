import type { ISOFile } from "mp4box";

import type { VideoMetadata } from "@/domain/video";
import type { FileStorage } from "@/services/fileStorage";

import { readIndexBoxes } from "./indexBoxes";
import { VideoFileError } from "./VideoFileError";

export type VideoFileMetadata = VideoMetadata & { extension: "mp4" | "mov" };

type TrackBox = ISOFile["moov"]["traks"][number];
type TrackFragmentBox = ISOFile["moofs"][number]["trafs"][number];

/** Consecutive samples. `durationTicks` is their total duration in the track's timescale. */
type SampleRun = { sampleCount: number; durationTicks: number };

const QUICKTIME_BRAND = "qt  ";
const FIXED_POINT_ONE = 2 ** 16;
const TFHD_DEFAULT_DURATION_FLAG = 0x8;
const TRUN_SAMPLE_DURATION_FLAG = 0x100;

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function listFragmentRuns(movie: ISOFile, { tfhd, truns }: TrackFragmentBox): SampleRun[] {
  const defaultTicks =
    tfhd.flags & TFHD_DEFAULT_DURATION_FLAG
      ? tfhd.default_sample_duration
      : movie.getTrexById(tfhd.track_id).default_sample_duration;
  return truns.map((trun) => ({
    sampleCount: trun.sample_count,
    durationTicks:
      trun.flags & TRUN_SAMPLE_DURATION_FLAG
        ? sumValues(trun.sample_duration)
        : trun.sample_count * defaultTicks,
  }));
}

/** Totals the samples of `track` in the sample table and in every fragment. */
function measureTrack(
  movie: ISOFile,
  track: TrackBox,
): { sampleCount: number; durationSec: number } {
  const { sample_counts: sampleCounts, sample_deltas: sampleTicks } = track.mdia.minf.stbl.stts;
  const tableRuns = sampleCounts.map((sampleCount, index) => ({
    sampleCount,
    durationTicks: sampleCount * (sampleTicks[index] ?? 0),
  }));
  const fragmentRuns = movie.moofs
    .flatMap((moof) => moof.trafs)
    .filter((fragment) => fragment.tfhd.track_id === track.tkhd.track_id)
    .flatMap((fragment) => listFragmentRuns(movie, fragment));

  const runs = [...tableRuns, ...fragmentRuns];
  return {
    sampleCount: sumValues(runs.map((run) => run.sampleCount)),
    durationSec: sumValues(runs.map((run) => run.durationTicks)) / track.mdia.mdhd.timescale,
  };
}

/** `mvhd` accounts for edit lists, but not for fragments. */
function getDurationSec(movie: ISOFile): number {
  const { mvhd, traks } = movie.moov;
  return movie.moofs.length === 0
    ? mvhd.duration / mvhd.timescale
    : Math.max(...traks.map((track) => measureTrack(movie, track).durationSec));
}

function getDisplaySize({ tkhd }: TrackBox): { width: number; height: number } {
  const width = Math.round(tkhd.width / FIXED_POINT_ONE);
  const height = Math.round(tkhd.height / FIXED_POINT_ONE);
  // The first matrix element is the cosine of the rotation.
  const isQuarterTurn = tkhd.matrix[0] === 0;
  return isQuarterTurn ? { width: height, height: width } : { width, height };
}

function describeMovie(movie: ISOFile): Omit<VideoFileMetadata, "sizeBytes"> {
  const track = movie.moov.traks.find(({ mdia }) => mdia.hdlr.handler === "vide");
  if (!track) throw new VideoFileError("noVideoTrack", 'no track has the handler type "vide"');

  const { sampleCount, durationSec } = measureTrack(movie, track);
  const metadata = {
    ...getDisplaySize(track),
    durationMs: Math.round(getDurationSec(movie) * 1000),
    frameRate: sampleCount / durationSec,
  };
  for (const [name, value] of Object.entries(metadata)) {
    if (!Number.isFinite(value) || value <= 0) {
      throw new VideoFileError("damagedVideo", `${name} ${value} is not a positive number`);
    }
  }

  const isQuickTime = !("ftyp" in movie) || movie.ftyp.major_brand === QUICKTIME_BRAND;
  return { ...metadata, extension: isQuickTime ? "mov" : "mp4" };
}

async function parseIndexBoxes(
  indexBoxes: ArrayBuffer,
): Promise<Omit<VideoFileMetadata, "sizeBytes">> {
  const { ISOFile, MP4BoxBuffer, MultiBufferStream } = await import("mp4box");
  try {
    // The constructor only parses. `appendBuffer` would also allocate an object for each sample.
    const stream = new MultiBufferStream(MP4BoxBuffer.fromArrayBuffer(indexBoxes, 0));
    return describeMovie(new ISOFile(stream));
  } catch (error) {
    if (error instanceof VideoFileError) throw error;
    throw new VideoFileError("damagedVideo", "a moov or moof box is malformed", { cause: error });
  }
}

/**
 * Reads the metadata of an MP4 or QuickTime file. A fragmented file that ends early is described
 * up to its last complete fragment. Rejects with a `VideoFileError` if the content is unplayable.
 */
export async function readVideoMetadata(
  fileStorage: Pick<FileStorage, "openForReading">,
  uri: string,
): Promise<VideoFileMetadata> {
  const file = await fileStorage.openForReading(uri);
  try {
    const metadata = await parseIndexBoxes(await readIndexBoxes(file));
    return { ...metadata, sizeBytes: file.sizeBytes };
  } finally {
    await file.close();
  }
}
