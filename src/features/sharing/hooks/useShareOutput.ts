import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { logError } from "@/lib/logError";
import type { ExportOutput } from "@/store/exports/runExport";
import { useServices } from "@/store/hooks";

/** Returns a function that opens the system share for a finished export. */
export function useShareOutput(): (output: ExportOutput) => void {
  const { t } = useTranslation();
  const { fileStorage, sharing } = useServices();
  const showToast = useToast();

  return ({ outputPath, fileType }) => {
    sharing.shareFile(fileStorage.getCacheUri(outputPath), fileType).catch((error: unknown) => {
      logError("shareFile", error);
      showToast({ message: t("sharing.done.shareFailed"), tone: "error" });
    });
  };
}
