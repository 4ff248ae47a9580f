import type { ReactElement } from "react";
import { View } from "react-native";

import { clamp } from "@/lib/clamp";
import { createThemedStyles, radii, useTheme, type ColorName } from "@/theme";

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  height?: number;
};

export function ProgressBar({
  progress,
  label,
  color = "primary",
  height = 10,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = clamp(progress, 0, 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { overflow: "hidden", borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: "100%", borderRadius: radii.pill },
}));
