import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { logError } from "@/lib/logError";

type ReportFailure = (error: unknown, message?: string) => void;

/** Returns a handler that logs an error and shows `message`, by default that of a failed save. */
export function useFailureToast(): ReportFailure {
  const { t } = useTranslation();
  const showToast = useToast();

  return useCallback(
    (error, message) => {
      logError("Player action", error);
      showToast({ message: message ?? t("common.saveFailed"), tone: "error" });
    },
    [showToast, t],
  );
}
