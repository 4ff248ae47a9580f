import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/theme";

import { Toast } from "./Toast";
import { useActiveToast } from "./ToastProvider";
import { useIsLandscape } from "./useIsLandscape";

/** Exceeds the height of the Player's control bar and of the Recorder's note bar in landscape. */
const BOTTOM_OFFSET = 96;

/**
 * Renders the current toast, clear of the keyboard and the playback controls. It belongs in the
 * focused route, because a native modal covers the root view.
 */
export function ToastHost(): ReactElement | null {
  const toast = useActiveToast();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!toast) return null;

  // In landscape, the top edge holds the Player's title and notes panel.
  const isAtBottom = isLandscape && !isKeyboardVisible && toast.tone !== "marker";
  const headerHeight = isLandscape ? 0 : sizes.header;
  const position = isAtBottom
    ? { bottom: Math.max(insets.bottom, spacing.md) + BOTTOM_OFFSET }
    : { top: insets.top + headerHeight + spacing.lg };

  return (
    <View style={[styles.host, position]}>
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
