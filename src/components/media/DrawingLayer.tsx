import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Rect, Text as SvgText } from "react-native-svg";

import type { Drawing } from "@/domain/drawing";
import { type AngleLabel, buildDrawingGeometry } from "@/domain/drawingGeometry";
import type { Size } from "@/domain/videoViewport";
import { typography } from "@/theme";
import { drawingColors, stageColors } from "@/theme/palette";

type DrawingLayerProps = Size & {
  drawing: Drawing;
  isMirrored: boolean;
  zoomScale?: number;
};

function AngleLabelText({ label }: { label: AngleLabel }): ReactElement {
  const { radius, ...bounds } = label.background;
  return (
    <G>
      <Rect {...bounds} rx={radius} fill={stageColors.stagePanel} />
      <SvgText
        accessibilityLabel={label.text}
        transform={`translate(${label.centerX} ${label.baselineY})`}
        textAnchor="middle"
        fontFamily={typography.label.fontFamily}
        fontSize={label.fontSize}
        fill={drawingColors[label.color]}
      >
        {label.text}
      </SvgText>
    </G>
  );
}

/** Covers a video frame. Render it inside the zoom transform and outside the mirror transform. */
export const DrawingLayer = memo(function DrawingLayer({
  drawing,
  ...options
}: DrawingLayerProps): ReactElement | null {
  if (drawing.length === 0) return null;

  const { strokes, labels, strokeWidth, outlineWidth } = buildDrawingGeometry(drawing, options);
  return (
    <View testID="drawing-layer" style={styles.layer}>
      <Svg width={options.width} height={options.height}>
        {strokes.map(({ path, color }, index) => (
          <G key={index} fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={path} stroke={stageColors.drawingOutline} strokeWidth={outlineWidth} />
            <Path
              testID="drawing-stroke"
              d={path}
              stroke={drawingColors[color]}
              strokeWidth={strokeWidth}
            />
          </G>
        ))}
        {labels.map((label, index) => (
          <AngleLabelText key={index} label={label} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: "absolute", left: 0, top: 0, pointerEvents: "none" },
});
