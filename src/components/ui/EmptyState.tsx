import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/theme";

import type { IconSource } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Text } from "./Text";
import type { Tone } from "./tones";

type EmptyStateProps = {
  icon: IconSource;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons that resolve the state. */
  children?: ReactNode;
};

/** In a shorter window, a full-size icon would push the buttons out of view. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.content}>
        <IconBadge icon={icon} size={isCompact ? 56 : 72} tone={tone} />
        <Text
          role="heading"
          variant="title"
          color="heading"
          align="center"
          style={!isCompact && styles.title}
        >
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
        {children !== undefined && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  content: { alignItems: "center", gap: spacing.sm, width: "100%", maxWidth: 400 },
  title: { marginTop: spacing.md },
  actions: { alignSelf: "stretch", gap: spacing.sm, marginTop: spacing.lg },
});
