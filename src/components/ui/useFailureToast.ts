import { useTranslation } from "react-i18next";

import { logError } from "@/lib/logError";

import { useToast } from "./ToastProvider";

/**
 * Returns an error handler that logs a failure of `operation` and shows `message`, by default
 * that of a failed save.
 */
export function useFailureToast(operation: string, message?: string): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useToast();

  return (error) => {
    logError(operation, error);
    showToast({ message: message ?? t("common.saveFailed"), tone: "error" });
  };
}
