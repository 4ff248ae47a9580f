import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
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

import { Divider } from "./Divider";

/** The space above a focused input that keeps its label in view. */
const INPUT_LABEL_HEIGHT = spacing.xl;

type SheetScrollViewProps = {
  /** The padding after the content if it extends to the bottom edge; undefined above a footer. */
  bottomInset?: number;
  children: ReactNode;
};

/** The body of a sheet. When the keyboard shrinks it, it scrolls to the focused input. */
export function SheetScrollView({ bottomInset, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(viewportHeight);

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
    <>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, { paddingBottom: bottomInset ?? spacing.md }]}
        >
          {children}
        </View>
      </ScrollView>
      {bottomInset === undefined && isOverflowing && <Divider />}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
