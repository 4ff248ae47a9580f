import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets, type Edge } from "react-native-safe-area-context";

import { useTheme } from "@/theme";

type ScreenProps = {
  background?: "screen" | "stage";
  /** The edges that are padded by their safe area inset. */
  edges?: readonly Edge[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const ALL_EDGES: readonly Edge[] = ["top", "right", "bottom", "left"];

export function Screen({
  background = "screen",
  edges = ALL_EDGES,
  style,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const getPadding = (edge: Edge): number => (edges.includes(edge) ? insets[edge] : 0);

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: getPadding("top"),
          paddingRight: getPadding("right"),
          paddingBottom: getPadding("bottom"),
          paddingLeft: getPadding("left"),
          backgroundColor: colors[background],
        },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
