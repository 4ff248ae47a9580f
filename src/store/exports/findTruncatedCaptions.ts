import type { ExportRequest } from "@/domain/exportRequest";
import type { FormatMarkerName } from "@/domain/noteText";
import { isCaptionTruncated } from "@/media/overlay/paintCaption";

import type { AppThunk } from "../types";
import { getExportSource } from "./exportSource";
import { planVideoExport } from "./exportTasks";

/** Returns the full text of each caption that the export would shorten to fit the frame. */
export function findTruncatedCaptions(
  { kind, videoId, selection }: ExportRequest,
  formatMarkerName: FormatMarkerName,
): AppThunk<Promise<string[]>> {
  return async (_dispatch, getState, { services }) => {
    if (kind === "package" || kind === "report") return [];

    const plan = planVideoExport(
      kind,
      getExportSource(getState(), videoId, selection),
      formatMarkerName,
    );
    const graphics = await services.loadGraphics();
    return plan.captionTexts.filter((text) => isCaptionTruncated(graphics, text, plan));
  };
}
