import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type ScrollViewInstance,
  type ViewInstance,
} from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

import { spacing } from "@/theme";

/** The space above a focused input that keeps its label in view. */
const INPUT_LABEL_HEIGHT = spacing.xl;

/** The body of a sheet. When the keyboard shrinks it, it scrolls to the focused input. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - INPUT_LABEL_HEIGHT) });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
});
