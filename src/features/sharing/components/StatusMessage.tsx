import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconSource } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";
import type { StatusTone } from "@/components/ui/tones";
import { spacing } from "@/theme";

type StatusMessageProps = { icon: IconSource; tone: StatusTone; title: string; message: string };

/** A compact `EmptyState` that shares the screen with the export's preview. */
export function StatusMessage({ icon, tone, title, message }: StatusMessageProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={56} />
      <Text role="heading" variant="title" color="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: "center", gap: spacing.sm } });
