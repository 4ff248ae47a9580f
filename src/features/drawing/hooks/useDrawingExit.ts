import { useNavigation } from "@react-navigation/native";

import { useFailureToast } from "@/components/ui/useFailureToast";
import type { Drawing } from "@/domain/drawing";
import type { Marker } from "@/domain/marker";
import { useAppDispatch } from "@/store/hooks";
import { saveDrawing } from "@/store/markers/markerThunks";

type DrawingExit = {
  closeScreen: () => void;
  /** After a failed write the screen stays open, so that the drawing is not lost. */
  saveAndClose: (drawing: Drawing) => Promise<void>;
};

export function useDrawingExit({ videoId, id: markerId }: Marker): DrawingExit {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const reportFailure = useFailureToast("saveDrawing");

  function closeScreen(): void {
    // The second press of a double tap would also close Player.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveAndClose(drawing: Drawing): Promise<void> {
    try {
      await dispatch(saveDrawing({ videoId, markerId, drawing }));
      closeScreen();
    } catch (error) {
      reportFailure(error);
    }
  }

  return { closeScreen, saveAndClose };
}
