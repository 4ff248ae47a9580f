import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ScalePressable } from "@/components/ui/ScalePressable";
import { DRAWING_COLORS, type DrawingColor } from "@/domain/drawing";
import type { EditorEvent } from "@/domain/drawingEditor";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";
import { drawingColors } from "@/theme/palette";

type ColorPickerProps = {
  selectedColor: DrawingColor;
  /** Arranges the colors in two columns. */
  isVertical: boolean;
  onEvent: (event: EditorEvent) => void;
};

const SWATCH_SIZE = 26;

export const ColorPicker = memo(function ColorPicker({
  selectedColor,
  isVertical,
  onEvent,
}: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      role="radiogroup"
      aria-label={t("drawing.colorsLabel")}
      style={[styles.row, isVertical && styles.grid]}
    >
      {DRAWING_COLORS.map((color) => (
        <ScalePressable
          key={color}
          role="radio"
          aria-label={t(`drawing.colors.${color}`)}
          aria-checked={color === selectedColor}
          haptic="selection"
          style={styles.button}
          onPress={() => onEvent({ type: "colorChange", color })}
        >
          <View style={color === selectedColor && styles.selectionRing}>
            <View style={[styles.swatch, { backgroundColor: drawingColors[color] }]} />
          </View>
        </ScalePressable>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row" },
  grid: { flexWrap: "wrap", width: 2 * sizes.touchTarget },
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  selectionRing: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.onStage,
  },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: radii.pill },
}));
