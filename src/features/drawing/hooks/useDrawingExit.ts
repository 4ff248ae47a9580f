import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import type { Drawing } from "@/domain/drawing";
import type { Marker } from "@/domain/marker";
import { logError } from "@/lib/logError";
import { useAppDispatch } from "@/store/hooks";
import { saveDrawing } from "@/store/markers/markerThunks";

type DrawingExit = {
  closeScreen: () => void;
  /** After a failed write the screen stays open, so that the drawing is not lost. */
  saveAndClose: (drawing: Drawing) => Promise<void>;
};

export function useDrawingExit({ videoId, id: markerId }: Marker): DrawingExit {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();

  function closeScreen(): void {
    // The second press of a double tap would also close Player.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveAndClose(drawing: Drawing): Promise<void> {
    try {
      await dispatch(saveDrawing({ videoId, markerId, drawing }));
      closeScreen();
    } catch (error) {
      logError("saveDrawing", error);
      showToast({ message: t("common.saveFailed"), tone: "error" });
    }
  }

  return { closeScreen, saveAndClose };
}
