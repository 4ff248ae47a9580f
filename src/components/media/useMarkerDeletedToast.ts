import { useTranslation } from "react-i18next";

import { useToast } from "../ui/ToastProvider";
import { useFailureToast } from "../ui/useFailureToast";

type ShowMarkerDeletedToast = (markerNumber: number, onUndo: () => Promise<unknown>) => void;

/** Returns a function that confirms a deletion with an Undo button, and reports a failed undo. */
export function useMarkerDeletedToast(): ShowMarkerDeletedToast {
  const { t } = useTranslation();
  const showToast = useToast();
  const reportFailure = useFailureToast("restoreMarker");

  return (markerNumber, onUndo) => {
    showToast({
      message: t("common.markerDeleted", { number: markerNumber }),
      action: { label: t("common.undo"), onPress: () => void onUndo().catch(reportFailure) },
    });
  };
}
