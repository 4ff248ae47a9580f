import EraserIcon from "@hugeicons/core-free-icons/EraserIcon";
import UndoIcon from "@hugeicons/core-free-icons/UndoIcon";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import type { EditorEvent } from "@/domain/drawingEditor";
import { sizes, spacing } from "@/theme";

type HistoryButtonsProps = {
  canUndo: boolean;
  canClear: boolean;
  onEvent: (event: EditorEvent) => void;
};

// The hit slop of the two buttons fills the gap, and they fit beside six colors at 360 points.
const BUTTON_PROPS = { variant: "neutral", size: sizes.touchTarget - spacing.xs } as const;

export const HistoryButtons = memo(function HistoryButtons({
  canUndo,
  canClear,
  onEvent,
}: HistoryButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        {...BUTTON_PROPS}
        icon={UndoIcon}
        label={t("common.undo")}
        disabled={!canUndo}
        onPress={() => onEvent({ type: "undo" })}
      />
      <IconButton
        {...BUTTON_PROPS}
        icon={EraserIcon}
        label={t("drawing.clear")}
        disabled={!canClear}
        onPress={() => onEvent({ type: "clear" })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: spacing.xs },
});
