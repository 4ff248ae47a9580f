import { useEffect, useEffectEvent, useReducer } from "react";

import { useHaptics } from "@/components/ui/HapticsProvider";
import type { ExportRequest } from "@/domain/exportRequest";
import { logError } from "@/lib/logError";
import { findTruncatedCaptions } from "@/store/exports/findTruncatedCaptions";
import { runExport, type ExportOutput } from "@/store/exports/runExport";
import { useAppDispatch } from "@/store/hooks";

import { getExportFailure, transitionExport, type ExportState } from "../exportState";
import { exportText, formatMarkerName } from "../exportText";
import { useShareOutput } from "./useShareOutput";

type ExportController = {
  state: ExportState;
  /** Continues after the notice about truncated captions, or retries after a failure. */
  startExport: () => void;
};

/** Runs `request` from mount and shares the result. Unmounting cancels it. */
export function useExport(request: ExportRequest): ExportController {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const shareOutput = useShareOutput();
  const [state, dispatchEvent] = useReducer(transitionExport, { status: "checking" });
  const isActive = state.status === "running" || state.status === "saving";

  const handleOutput = useEffectEvent((output: ExportOutput) => {
    dispatchEvent({ type: "complete", output });
    playHaptic("success");
    shareOutput(output);
  });

  const handleError = useEffectEvent((error: unknown) => {
    const failure = getExportFailure(error);
    if (failure.code === "unknown") logError("export", error);
    dispatchEvent({ type: "fail", failure });
    playHaptic("error");
  });

  useEffect(() => {
    dispatch(findTruncatedCaptions(request, formatMarkerName))
      .then((truncatedCaptions) => dispatchEvent({ type: "check", truncatedCaptions }))
      .catch((error: unknown) => handleError(error));
  }, [dispatch, request]);

  useEffect(() => {
    if (!isActive) return undefined;

    const controller = new AbortController();
    const { signal } = controller;
    dispatch(
      runExport(request, exportText, {
        signal,
        onProgress: (progress) => dispatchEvent({ type: "progress", progress }),
        onGallerySaveStart: () => dispatchEvent({ type: "gallerySaveStart" }),
      }),
    )
      .then((output) => {
        if (!signal.aborted) handleOutput(output);
      })
      .catch((error: unknown) => {
        if (!signal.aborted) handleError(error);
      });
    return () => controller.abort();
  }, [dispatch, isActive, request]);

  return { state, startExport: () => dispatchEvent({ type: "start" }) };
}
