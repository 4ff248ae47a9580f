import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Pill } from "@/components/ui/Pill";
import type { DrawingTool } from "@/domain/drawing";
import { type EditorState, isAtShapeLimit } from "@/domain/drawingEditor";
import { spacing } from "@/theme";

/** A tool's hint can cover part of the frame, so it shows only until the tool has been used. */
function getHintName(editor: EditorState): DrawingTool | "secondRay" | "shapeLimit" | null {
  const { tool, drawing, draft } = editor;
  if (isAtShapeLimit(editor)) return "shapeLimit";
  if (draft.status === "awaitingSecondRay") return "secondRay";

  const isToolUsed = draft.status !== "idle" || drawing.some((shape) => shape.tool === tool);
  return isToolUsed ? null : tool;
}

export function DrawingHint({ editor }: { editor: EditorState }): ReactElement | null {
  const { t } = useTranslation();
  const hintName = getHintName(editor);
  if (!hintName) return null;

  return (
    <View aria-live="polite" style={styles.container}>
      <Pill
        label={t(`drawing.hints.${hintName}`)}
        tone="overVideo"
        size="medium"
        style={styles.pill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    left: spacing.sm,
    alignItems: "center",
    pointerEvents: "none",
  },
  pill: { maxWidth: "100%" },
});
