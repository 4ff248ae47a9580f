import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { createThemedStyles, radii, spacing } from "@/theme";

/** A dark background that keeps text readable over the camera image. */
export function StagePanel({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.panel, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.stageBorder,
    backgroundColor: colors.stagePanel,
  },
}));
