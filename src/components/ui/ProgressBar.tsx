import type { ReactElement } from "react";
import { View } from "react-native";

import { clamp } from "@/lib/clamp";
import { createThemedStyles, radii } from "@/theme";

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
};

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = clamp(progress, 0, 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 10,
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: { height: "100%", borderRadius: radii.pill, backgroundColor: colors.primary },
}));
