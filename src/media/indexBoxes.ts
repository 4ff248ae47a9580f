import type { ReadableFile } from "@/services/fileStorage";

import { VideoFileError } from "./VideoFileError";

type BoxHeader = { type: string; offset: number; sizeBytes: number };

const TYPE_FIELD_OFFSET = 4;
const HEADER_SIZE_BYTES = 8;
const EXTENDED_HEADER_SIZE_BYTES = 16;
const MAX_INDEX_SIZE_BYTES = 64 * 1024 * 1024;
const BOX_TYPE_PATTERN = /^[ -~]{4}$/;
const INDEX_BOX_TYPES = ["ftyp", "moov", "moof"];
/** QuickTime does not require `ftyp`. */
const FIRST_BOX_TYPES = ["ftyp", "moov", "mdat", "wide", "free", "skip"];
const CONTAINER_BOX_TYPES = ["moov", "trak", "mdia", "minf", "stbl", "mvex", "moof", "traf"];
const USED_LEAF_BOX_TYPES = [
  "ftyp",
  "mvhd",
  "tkhd",
  "mdhd",
  "hdlr",
  "stts",
  "trex",
  "tfhd",
  "trun",
];
const FREE_BOX_TYPE_BYTES = Array.from("free", (letter) => letter.charCodeAt(0));

function parseBoxType(header: Uint8Array): string {
  return String.fromCharCode(...header.subarray(TYPE_FIELD_OFFSET, HEADER_SIZE_BYTES));
}

/** A size field of 0 means "to the end of the file"; 1 means that a 64-bit size follows. */
function parseBoxSize(header: Uint8Array, remainingBytes: number): number {
  const view = new DataView(header.buffer, header.byteOffset, header.length);
  const sizeField = view.getUint32(0);
  if (sizeField === 0) return remainingBytes;
  if (sizeField === 1 && header.length === EXTENDED_HEADER_SIZE_BYTES) {
    return view.getUint32(8) * 2 ** 32 + view.getUint32(12);
  }
  return sizeField;
}

/** Lists the top-level boxes that precede the first incomplete or invalid one. */
async function listCompleteBoxes(file: ReadableFile): Promise<BoxHeader[]> {
  const boxes: BoxHeader[] = [];
  let offset = 0;
  while (offset + HEADER_SIZE_BYTES <= file.sizeBytes) {
    const header = await file.read(offset, EXTENDED_HEADER_SIZE_BYTES);
    const type = parseBoxType(header);
    if (offset === 0 && !FIRST_BOX_TYPES.includes(type)) {
      throw new VideoFileError("unknownContainer", "file does not begin with an MP4 box");
    }

    const remainingBytes = file.sizeBytes - offset;
    const sizeBytes = parseBoxSize(header, remainingBytes);
    const isComplete = sizeBytes >= HEADER_SIZE_BYTES && sizeBytes <= remainingBytes;
    if (!isComplete || !BOX_TYPE_PATTERN.test(type)) break;

    boxes.push({ type, offset, sizeBytes });
    offset += sizeBytes;
  }
  return boxes;
}

/**
 * Returns the index boxes whose samples are in the file. iOS writes each index box after its
 * `mdat`. Other writers put it first, so one that no complete `mdat` follows describes lost data.
 */
function selectIndexBoxes(boxes: readonly BoxHeader[]): BoxHeader[] {
  const types = boxes.map(({ type }) => type);
  for (const requiredType of ["mdat", "moov"]) {
    if (!types.includes(requiredType)) {
      throw new VideoFileError("damagedVideo", `file has no complete ${requiredType} box`);
    }
  }

  const isIndexFirst = types.indexOf("moov") < types.indexOf("mdat");
  const playableBoxes = isIndexFirst ? boxes.slice(0, types.lastIndexOf("mdat")) : boxes;
  return playableBoxes.filter(({ type }) => INDEX_BOX_TYPES.includes(type));
}

/**
 * Changes the type of each box that the metadata does not depend on to `free`. Otherwise mp4box
 * spends most of its time on the other sample tables, and logs an error for vendor-specific boxes.
 */
function markUnusedBoxesAsFree(bytes: Uint8Array): void {
  let remainder = bytes;
  while (remainder.length >= HEADER_SIZE_BYTES) {
    const sizeBytes = parseBoxSize(remainder.subarray(0, HEADER_SIZE_BYTES), remainder.length);
    if (sizeBytes < HEADER_SIZE_BYTES) return;

    const type = parseBoxType(remainder);
    if (CONTAINER_BOX_TYPES.includes(type)) {
      markUnusedBoxesAsFree(remainder.subarray(HEADER_SIZE_BYTES, sizeBytes));
    } else if (!USED_LEAF_BOX_TYPES.includes(type)) {
      remainder.set(FREE_BOX_TYPE_BYTES, TYPE_FIELD_OFFSET);
    }
    remainder = remainder.subarray(sizeBytes);
  }
}

/** Returns the `ftyp`, `moov` and `moof` boxes of `file`, concatenated. Reads no media data. */
export async function readIndexBoxes(file: ReadableFile): Promise<ArrayBuffer> {
  const boxes = selectIndexBoxes(await listCompleteBoxes(file));
  const indexSizeBytes = boxes.reduce((total, box) => total + box.sizeBytes, 0);
  if (indexSizeBytes > MAX_INDEX_SIZE_BYTES) {
    throw new VideoFileError(
      "damagedVideo",
      `indexSizeBytes ${indexSizeBytes} exceeds ${MAX_INDEX_SIZE_BYTES}`,
    );
  }

  const bytes = new Uint8Array(indexSizeBytes);
  let writeOffset = 0;
  for (const box of boxes) {
    bytes.set(await file.read(box.offset, box.sizeBytes), writeOffset);
    writeOffset += box.sizeBytes;
  }
  markUnusedBoxesAsFree(bytes);
  return bytes.buffer;
}
