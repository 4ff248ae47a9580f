import type { BurnPlan } from "@/domain/burnPlan";
import type { TimedOverlay } from "@/services/burner";
import type { TaskOptions } from "@/services/common";
import { throwIfAborted } from "@/services/ServiceError";
import type { Services } from "@/services/services";

import { getStepOptions } from "../getStepOptions";
import { renderOverlay } from "./renderOverlay";

/** The progress at which the overlay images are complete and encoding starts. */
const ENCODING_START_PROGRESS = 0.02;

type BurnVideoRequest = {
  plan: BurnPlan;
  includeAudio: boolean;
  sourceUri: string;
  outputUri: string;
  /** Returns the URI of a temporary file, which the caller deletes. */
  getTemporaryUri: (fileName: string) => string;
};

async function writeOverlayImages(
  { plan, getTemporaryUri }: BurnVideoRequest,
  { fileStorage, loadGraphics }: Services,
  { signal, onProgress }: TaskOptions,
): Promise<TimedOverlay[]> {
  const graphics = await loadGraphics();
  const overlays: TimedOverlay[] = [];
  for (const [index, overlay] of plan.overlays.entries()) {
    throwIfAborted(signal);
    const imageUri = getTemporaryUri(`overlay-${index}.png`);
    await fileStorage.writeFile(imageUri, renderOverlay(graphics, overlay, plan));
    overlays.push({ startMs: overlay.startMs, endMs: overlay.endMs, imageUri });
    onProgress?.(overlays.length / plan.overlays.length);
  }
  return overlays;
}

/** Renders the overlays of `request.plan` and has the Burner composite them into a new video. */
export async function burnVideo(
  request: BurnVideoRequest,
  services: Services,
  options: TaskOptions,
): Promise<void> {
  const {
    plan: { width, height, ranges },
    includeAudio,
    sourceUri,
    outputUri,
  } = request;
  const overlays = await writeOverlayImages(
    request,
    services,
    getStepOptions(options, 0, ENCODING_START_PROGRESS),
  );
  await services.burner.exportVideo(
    { sourceUri, outputUri, width, height, ranges, overlays, includeAudio },
    getStepOptions(options, ENCODING_START_PROGRESS, 1),
  );
}
