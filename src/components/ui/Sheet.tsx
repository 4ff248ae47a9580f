import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, radii, shadows, sizes, spacing } from "@/theme";

import { DoubleTapGuard } from "./DoubleTapGuard";
import { SheetHeader } from "./SheetHeader";
import { SheetScrollView } from "./SheetScrollView";
import { useHardwareBack } from "./useHardwareBack";
import { useIsCoveredBySheet } from "./useIsCoveredBySheet";
import { useIsLandscape } from "./useIsLandscape";
import type { SheetController } from "./useSheet";
import { useSheetMotion } from "./useSheetMotion";

type SheetProps = {
  controller: SheetController;
  title: string;
  /** Replaces the Close button. */
  headerAction?: ReactNode;
  /** Stays in view below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Replaces `controller.close` for a drag, a scrim press, the back button and the Close button. */
  onDismissRequest?: () => void;
  /** A fixed panel height. `children` then provide their own scrolling and padding. */
  height?: number;
  isScrimTransparent?: boolean;
  children: ReactNode;
};

/** A bottom sheet that opens when it mounts. Render it beside a `Screen`, not inside one. */
export function Sheet({
  controller,
  title,
  headerAction,
  footer,
  onDismissRequest,
  height,
  isScrimTransparent = false,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCovered = useIsCoveredBySheet("sheet");

  const dismiss = onDismissRequest ?? controller.close;
  const motion = useSheetMotion(controller.isClosing, dismiss);
  useHardwareBack(dismiss);

  // A landscape keyboard leaves room for one input and the footer only.
  const isHeaderHidden = isKeyboardVisible && isLandscape;
  const safeAreaPadding = {
    paddingTop: insets.top + spacing.sm,
    paddingRight: insets.right,
    paddingLeft: insets.left,
  };
  const paddingBottom = isKeyboardVisible ? spacing.sm : Math.max(insets.bottom, spacing.lg);

  return (
    <View
      role="dialog"
      aria-hidden={isCovered}
      aria-label={title}
      onAccessibilityEscape={dismiss}
      style={styles.overlay}
    >
      {!isScrimTransparent && <Animated.View style={[styles.scrim, motion.scrimStyle]} />}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        testID="sheet-scrim"
        onPress={dismiss}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.container, safeAreaPadding]}>
        <Animated.View
          onLayout={motion.handlePanelLayout}
          style={[
            styles.panel,
            { height },
            controller.isClosing && styles.closingPanel,
            motion.panelStyle,
          ]}
        >
          <GestureDetector gesture={motion.dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              {!isHeaderHidden && (
                <SheetHeader title={title} action={headerAction} onClose={dismiss} />
              )}
            </View>
          </GestureDetector>
          {height === undefined ? (
            <SheetScrollView bottomInset={footer === undefined ? paddingBottom : undefined}>
              {children}
            </SheetScrollView>
          ) : (
            <View style={styles.fixedBody}>{children}</View>
          )}
          {footer !== undefined && (
            <View
              style={[styles.footer, { paddingBottom }, isKeyboardVisible && styles.compactFooter]}
            >
              {footer}
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: "absolute", inset: 0, zIndex: 1, overflow: "hidden" },
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.lg,
  },
  closingPanel: { pointerEvents: "none" },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.controlMuted,
  },
  fixedBody: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  compactFooter: { paddingTop: spacing.xs },
}));
