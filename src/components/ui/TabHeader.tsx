import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from "@/theme";

import { Text } from "./Text";

type TabHeaderProps = { title: string; leading?: ReactNode; trailing?: ReactNode };

export function TabHeader({ title, leading, trailing }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <Text
        role="heading"
        variant="titleLarge"
        color="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.header,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
});
