import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsLandscape } from "@/components/ui/useIsLandscape";
import {
  type EditorEvent,
  type EditorState,
  getVisibleDrawing,
  hasChanges,
} from "@/domain/drawingEditor";
import { createThemedStyles, radii, spacing } from "@/theme";

import { ColorPicker } from "./ColorPicker";
import { HistoryButtons } from "./HistoryButtons";
import { ToolPicker } from "./ToolPicker";

type DrawingLayoutProps = {
  editor: EditorState;
  onEvent: (event: EditorEvent) => void;
  /** The canvas. It stays mounted through a rotation, so it keeps its player and zoom. */
  children: ReactNode;
};

/** Puts the controls in a dock under the canvas, or on both sides of it in landscape. */
export function DrawingLayout({ editor, onEvent, children }: DrawingLayoutProps): ReactElement {
  const styles = useStyles();
  const isLandscape = useIsLandscape();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);

  const toolPicker = (
    <ToolPicker selectedTool={editor.tool} isVertical={isLandscape} onEvent={onEvent} />
  );
  const colorAndHistoryControls = (
    <>
      <ColorPicker selectedColor={editor.color} isVertical={isLandscape} onEvent={onEvent} />
      <HistoryButtons
        canUndo={hasChanges(editor)}
        canClear={getVisibleDrawing(editor).length > 0}
        onEvent={onEvent}
      />
    </>
  );

  return (
    <View style={[styles.container, isLandscape && [styles.landscape, { paddingBottom }]]}>
      {isLandscape && <View style={styles.sidebar}>{toolPicker}</View>}
      {children}
      {isLandscape ? (
        <View style={styles.sidebar}>{colorAndHistoryControls}</View>
      ) : (
        <View style={[styles.dock, { paddingBottom }]}>
          {toolPicker}
          <View style={styles.dockRow}>{colorAndHistoryControls}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  landscape: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: spacing.sm },
  sidebar: {
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.dock,
  },
  dock: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.dock,
  },
  dockRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    paddingRight: spacing.sm,
  },
}));
