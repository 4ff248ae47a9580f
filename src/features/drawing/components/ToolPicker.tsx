import ArrowUpRight01Icon from "@hugeicons/core-free-icons/ArrowUpRight01Icon";
import CircleIcon from "@hugeicons/core-free-icons/CircleIcon";
import Compass01Icon from "@hugeicons/core-free-icons/Compass01Icon";
import MinusSignIcon from "@hugeicons/core-free-icons/MinusSignIcon";
import PencilIcon from "@hugeicons/core-free-icons/PencilIcon";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CaptionedButton } from "@/components/media/CaptionedButton";
import type { IconSource } from "@/components/ui/Icon";
import { DRAWING_TOOLS, type DrawingTool } from "@/domain/drawing";
import type { EditorEvent } from "@/domain/drawingEditor";
import { spacing } from "@/theme";

type ToolPickerProps = {
  selectedTool: DrawingTool;
  isVertical: boolean;
  onEvent: (event: EditorEvent) => void;
};

const TOOL_ICONS: Record<DrawingTool, IconSource> = {
  pen: PencilIcon,
  line: MinusSignIcon,
  arrow: ArrowUpRight01Icon,
  circle: CircleIcon,
  angle: Compass01Icon,
};

export const ToolPicker = memo(function ToolPicker({
  selectedTool,
  isVertical,
  onEvent,
}: ToolPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="toolbar" aria-label={t("drawing.toolsLabel")} style={!isVertical && styles.row}>
      {DRAWING_TOOLS.map((tool) => (
        <CaptionedButton
          key={tool}
          icon={TOOL_ICONS[tool]}
          caption={t(`drawing.tools.${tool}`)}
          isSelected={tool === selectedTool}
          style={!isVertical && styles.rowButton}
          onPress={() => onEvent({ type: "toolChange", tool })}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingHorizontal: spacing.lg },
  rowButton: { flex: 1 },
});
