import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch } from "@/store/hooks";
import type { PackageSummary } from "@/store/receive/packageSummary";
import {
  type IncomingFile,
  receivePackage,
  type ReceiveResult,
  releaseIncomingFile,
} from "@/store/receive/receivePackage";

import { getReceiveFailure, type ReceiveFailure } from "../receiveFailure";

export type ReceiveState =
  | { status: "opening" }
  | { status: "confirming"; summary: PackageSummary; confirm: () => void }
  | { status: "importing"; summary: PackageSummary; progress: number }
  | { status: "failed"; failure: ReceiveFailure; retry: () => void }
  | { status: "done"; result: ReceiveResult };

/** Imports a file on mount. Unmounting cancels the import and releases the file. */
export function useReceivePackage({ uri, isDelivered }: IncomingFile): ReceiveState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ReceiveState>({ status: "opening" });
  const getDefaultTitle = useEffectEvent(() => t("receive.title"));

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    async function handleOpened(summary: PackageSummary): Promise<void> {
      if (summary.isTitleTooLong || summary.tooLongNoteCount > 0) {
        await new Promise<void>((resolve) => {
          signal.addEventListener("abort", () => resolve());
          setState({ status: "confirming", summary, confirm: () => resolve() });
        });
      }
      setState({ status: "importing", summary, progress: 0 });
    }

    function handleProgress(exactProgress: number): void {
      // A large package reports thousands of values; whole percents limit it to 100 renders.
      const progress = Math.floor(exactProgress * 100) / 100;
      setState((current) =>
        current.status === "importing" && current.progress !== progress
          ? { ...current, progress }
          : current,
      );
    }

    async function runAttempt(): Promise<void> {
      const options = {
        signal,
        defaultTitle: getDefaultTitle(),
        onOpened: handleOpened,
        onProgress: handleProgress,
      };
      try {
        const result = await dispatch(receivePackage({ uri, isDelivered }, options));
        setState({ status: "done", result });
      } catch (error) {
        if (!signal.aborted) {
          setState({ status: "failed", failure: getReceiveFailure(error), retry: retryImport });
        }
      }
    }

    function retryImport(): void {
      setState({ status: "opening" });
      attempt = runAttempt();
    }

    let attempt = runAttempt();
    return () => {
      controller.abort();
      void attempt.then(() => dispatch(releaseIncomingFile(uri)));
    };
  }, [dispatch, isDelivered, uri]);

  return state;
}
