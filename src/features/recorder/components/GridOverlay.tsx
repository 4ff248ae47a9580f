import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { createThemedStyles } from "@/theme";

const ONE_THIRD = "33.333%";

/** Draws the rule-of-thirds lines as the borders of the middle column and the middle row. */
export function GridOverlay(): ReactElement {
  const styles = useStyles();
  return (
    <View testID="camera-grid" style={styles.overlay}>
      <View style={[styles.band, styles.column]} />
      <View style={[styles.band, styles.row]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  band: { ...StyleSheet.absoluteFill, borderColor: colors.stageGrid },
  column: { left: ONE_THIRD, right: ONE_THIRD, borderLeftWidth: 1, borderRightWidth: 1 },
  row: { top: ONE_THIRD, bottom: ONE_THIRD, borderTopWidth: 1, borderBottomWidth: 1 },
}));
