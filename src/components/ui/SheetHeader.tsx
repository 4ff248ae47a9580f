import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from "@/theme";

import { SheetCloseButton } from "./SheetCloseButton";
import { Text } from "./Text";

type SheetHeaderProps = { title: string; action?: ReactNode; onClose: () => void };

export function SheetHeader({ title, action, onClose }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        color="heading"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {action ?? <SheetCloseButton onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.header,
    marginVertical: spacing.xxs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  title: { flex: 1, marginVertical: spacing.sm },
});
