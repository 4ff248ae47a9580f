import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { useTheme } from "@/theme";

/** Darkens the top and the bottom, so that the status bar and white rings show in a white studio. */
export function EdgeGradients(): ReactElement {
  const { stage } = useTheme().colors;
  return (
    <View style={styles.overlay}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="edgeGradients" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={stage} stopOpacity={0.6} />
            <Stop offset="0.18" stopColor={stage} stopOpacity={0} />
            <Stop offset="0.7" stopColor={stage} stopOpacity={0} />
            <Stop offset="1" stopColor={stage} stopOpacity={0.75} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#edgeGradients)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
