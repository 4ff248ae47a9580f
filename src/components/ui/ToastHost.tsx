import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/theme";

import { Toast } from "./Toast";
import { useActiveToast } from "./ToastProvider";
import { useIsLandscape } from "./useIsLandscape";

/**
 * Renders the current toast at the top of its parent, clear of the keyboard and the playback
 * controls. It belongs in the focused route, because a native modal covers the root view.
 */
export function ToastHost(): ReactElement | null {
  const toast = useActiveToast();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  if (!toast) return null;

  const headerHeight = isLandscape ? 0 : sizes.header;
  return (
    <View style={[styles.host, { top: insets.top + headerHeight + spacing.lg }]}>
      <Toast key={toast.id} toast={toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    zIndex: 2,
    alignSelf: "center",
    alignItems: "center",
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
});
