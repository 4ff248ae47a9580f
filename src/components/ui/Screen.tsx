import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets, type Edge } from "react-native-safe-area-context";

import { useTheme } from "@/theme";

import { useIsCoveredBySheet } from "./useIsCoveredBySheet";

type ScreenProps = {
  background?: "screen" | "stage";
  /** The edges that are padded by their safe area inset. */
  edges?: readonly Edge[];
  children?: ReactNode;
};

const ALL_EDGES: readonly Edge[] = ["top", "right", "bottom", "left"];

export function Screen({
  background = "screen",
  edges = ALL_EDGES,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCoveredBySheet("screen");
  const getPadding = (edge: Edge): number => (edges.includes(edge) ? insets[edge] : 0);

  return (
    <View
      // `aria-hidden` would otherwise change view flattening, which detaches the camera or video.
      collapsable={false}
      aria-hidden={isCovered}
      style={[
        styles.screen,
        {
          paddingTop: getPadding("top"),
          paddingRight: getPadding("right"),
          paddingBottom: getPadding("bottom"),
          paddingLeft: getPadding("left"),
          backgroundColor: colors[background],
        },
        isCovered && styles.covered,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // On Android, gesture handlers receive touches through a transparent scrim.
  covered: { pointerEvents: "none" },
});
