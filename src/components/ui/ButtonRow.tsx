import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

type ButtonRowProps = { children: [secondary: ReactElement, primary: ReactElement] };

/** Lays out two buttons side by side. The primary one receives more of the spare width. */
export function ButtonRow({ children: [secondary, primary] }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.secondary}>{secondary}</View>
      <View style={styles.primary}>{primary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  secondary: { flexGrow: 1, flexShrink: 1 },
  primary: { flexGrow: 2, flexShrink: 1 },
});
