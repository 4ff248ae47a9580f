import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/theme";

import { MARK_BUTTON_SIZE } from "./MarkButton";

type ControlLayoutProps = {
  topStart: ReactNode;
  topEnd: ReactNode;
  notices: ReactNode;
  bottomStart: ReactNode;
  shutter: ReactNode;
  bottomEnd: ReactNode;
};

export function PortraitLayout(
  props: ControlLayoutProps & { topCenter?: ReactNode },
): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.lg) + spacing.xs,
  };

  return (
    <View style={[styles.overlay, styles.portrait, padding]}>
      <View style={styles.topBar}>
        <View style={[styles.topGroup, styles.topStart]}>{props.topStart}</View>
        {props.topCenter}
        <View style={[styles.topGroup, styles.topEnd]}>{props.topEnd}</View>
      </View>
      <View style={styles.notices}>{props.notices}</View>
      <View style={styles.shutterRow}>
        <View style={styles.shutterSide}>{props.bottomStart}</View>
        {props.shutter}
        <View style={styles.shutterSide}>{props.bottomEnd}</View>
      </View>
    </View>
  );
}

/** The shutter is under the right thumb, and the middle of the image stays clear. */
export function LandscapeLayout(props: ControlLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.lg,
    paddingRight: Math.max(insets.right, spacing.lg),
    paddingBottom: Math.max(insets.bottom, spacing.lg),
    paddingLeft: Math.max(insets.left, spacing.lg),
  };

  return (
    <View style={[styles.overlay, styles.landscape, padding]}>
      <View style={styles.topBar}>
        <View style={[styles.topGroup, styles.besideToast]}>{props.topStart}</View>
        <View style={styles.topGroup}>{props.topEnd}</View>
      </View>
      <View style={styles.landscapeBody}>
        <View style={styles.startColumn}>{props.bottomStart}</View>
        <View style={styles.notices}>{props.notices}</View>
        <View style={styles.shutterColumn}>
          <View style={styles.landscapeShutter}>{props.shutter}</View>
          <View style={[styles.shutterSide, styles.bottomCorner]}>{props.bottomEnd}</View>
        </View>
      </View>
    </View>
  );
}

// Containers let touches through, so that a pinch reaches the camera anywhere between the controls.
const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
  portrait: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  landscape: { gap: spacing.sm },
  topBar: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  topGroup: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  // Equal minimum widths center `topCenter`. On a narrow screen the end gives up its width first.
  topStart: { minWidth: 112 },
  topEnd: { flexBasis: 112, flexShrink: 1, justifyContent: "flex-end" },
  besideToast: { flexWrap: "wrap", maxWidth: "35%" },
  notices: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  shutterRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xs,
    pointerEvents: "box-none",
  },
  shutterSide: {
    alignItems: "center",
    justifyContent: "center",
    width: MARK_BUTTON_SIZE,
    height: MARK_BUTTON_SIZE,
  },
  landscapeBody: { flex: 1, flexDirection: "row", gap: spacing.md, pointerEvents: "box-none" },
  startColumn: {
    alignItems: "flex-start",
    justifyContent: "flex-end",
    width: MARK_BUTTON_SIZE,
    pointerEvents: "box-none",
  },
  bottomCorner: { justifyContent: "flex-end" },
  shutterColumn: { alignItems: "center", pointerEvents: "box-none" },
  // The padding makes the top bar as tall as the control below, which centers the shutter.
  landscapeShutter: { flex: 1, justifyContent: "center", paddingTop: spacing.xxxl },
});
