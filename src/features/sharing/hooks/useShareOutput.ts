import { useTranslation } from "react-i18next";

import { useFailureToast } from "@/components/ui/useFailureToast";
import type { ExportOutput } from "@/store/exports/runExport";
import { useServices } from "@/store/hooks";

/** Returns a function that opens the system share for a finished export. */
export function useShareOutput(): (output: ExportOutput) => void {
  const { t } = useTranslation();
  const { fileStorage, sharing } = useServices();
  const reportFailure = useFailureToast("shareFile", t("sharing.done.shareFailed"));

  return ({ outputPath, fileType }) => {
    sharing.shareFile(fileStorage.getCacheUri(outputPath), fileType).catch(reportFailure);
  };
}
