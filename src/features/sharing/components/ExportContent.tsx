import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isMarkerSelected, type ExportRequest } from "@/domain/exportRequest";
import type { NumberedMarker } from "@/domain/marker";
import { getNoteLines, joinNoteLines } from "@/domain/noteText";
import { useAppSelector } from "@/store/hooks";
import { useMarkers } from "@/store/markers/useMarkers";
import { selectVideo } from "@/store/videos/videosSlice";

import type { ExportState } from "../exportState";
import { formatMarkerName } from "../exportText";
import { ExportFailureNotice } from "./ExportFailureNotice";
import { ExportPreview } from "./ExportPreview";
import { ExportProgress } from "./ExportProgress";
import { ExportResult } from "./ExportResult";
import { TruncationPrompt } from "./TruncationPrompt";

type ExportContentProps = {
  request: ExportRequest;
  state: ExportState;
  onStart: () => void;
  onCancel: () => void;
  onClose: () => void;
};

function getSampleCaption(
  { kind, selection = {} }: ExportRequest,
  state: ExportState,
  markers: readonly NumberedMarker[],
): string | undefined {
  if (kind === "package" || kind === "report") return undefined;
  if (state.status === "confirming") return state.truncatedCaptions[0];

  const firstMarker = markers.find((marker) => isMarkerSelected(marker, selection));
  return firstMarker && joinNoteLines(getNoteLines(firstMarker, formatMarkerName));
}

export function ExportContent({
  request,
  state,
  onStart,
  onCancel,
  onClose,
}: ExportContentProps): ReactElement {
  const { t } = useTranslation();
  const video = useAppSelector((rootState) => selectVideo(rootState, request.videoId));
  const markers = useMarkers(request.videoId);
  const preview = video && (
    <ExportPreview video={video} caption={getSampleCaption(request, state, markers)} />
  );

  switch (state.status) {
    case "checking":
    case "running":
      return (
        <ExportProgress
          preview={preview}
          title={t(`sharing.kinds.${request.kind}.running`)}
          progress={state.status === "running" ? state.progress : 0}
          canCancel
          onCancel={onCancel}
        />
      );
    case "saving":
      return (
        <ExportProgress
          preview={preview}
          title={t("sharing.running.saving")}
          progress={1}
          canCancel={false}
          onCancel={onCancel}
        />
      );
    case "confirming":
      return (
        <TruncationPrompt
          preview={preview}
          captionCount={state.truncatedCaptions.length}
          onConfirm={onStart}
          onCancel={onClose}
        />
      );
    case "done":
      return (
        <ExportResult
          preview={preview}
          kind={request.kind}
          output={state.output}
          onDone={onClose}
        />
      );
    case "failed":
      return <ExportFailureNotice failure={state.failure} onRetry={onStart} onClose={onClose} />;
  }
}
