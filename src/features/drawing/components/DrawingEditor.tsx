import { type ReactElement, useReducer, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { DiscardSheet } from "@/components/ui/DiscardSheet";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useHardwareBack } from "@/components/ui/useHardwareBack";
import {
  createEditorState,
  getVisibleDrawing,
  hasChanges,
  transitionEditor,
} from "@/domain/drawingEditor";
import type { NumberedMarker } from "@/domain/marker";
import type { Video } from "@/domain/video";

import { useDrawingExit } from "../hooks/useDrawingExit";
import { DrawingCanvas } from "./DrawingCanvas";
import { DrawingLayout } from "./DrawingLayout";

type DrawingEditorProps = { video: Video; marker: NumberedMarker };

export function DrawingEditor({ video, marker }: DrawingEditorProps): ReactElement {
  const { t } = useTranslation();
  const [editor, dispatchEvent] = useReducer(transitionEditor, marker.drawing, createEditorState);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const { closeScreen, saveAndClose } = useDrawingExit(marker);

  function handleCancel(): void {
    if (hasChanges(editor)) setIsConfirmingDiscard(true);
    else closeScreen();
  }

  function handleSave(): void {
    if (hasChanges(editor)) void saveAndClose(getVisibleDrawing(editor));
    else closeScreen();
  }

  useHardwareBack(handleCancel);

  return (
    <>
      <Screen background="stage" edges={["top", "left", "right"]}>
        <ScreenHeader
          title={t("drawing.title", { number: marker.number })}
          leading={
            <Button
              label={t("common.cancel")}
              variant="mutedText"
              size="medium"
              onPress={handleCancel}
            />
          }
          trailing={
            <Button label={t("common.save")} variant="text" size="medium" onPress={handleSave} />
          }
        />
        <DrawingLayout editor={editor} onEvent={dispatchEvent}>
          <DrawingCanvas
            key={retryCount}
            video={video}
            timeMs={marker.timeMs}
            editor={editor}
            onEvent={dispatchEvent}
            onRetry={() => setRetryCount(retryCount + 1)}
          />
        </DrawingLayout>
      </Screen>
      {isConfirmingDiscard && (
        <DiscardSheet
          message={t("drawing.discard.message")}
          cancelLabel={t("drawing.discard.cancel")}
          onDiscard={closeScreen}
          onClosed={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
