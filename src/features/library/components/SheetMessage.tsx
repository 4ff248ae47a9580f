import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { spacing } from "@/theme";

type SheetMessageProps = { graphic: ReactElement; title: string; message: string };

export function SheetMessage({ graphic, title, message }: SheetMessageProps): ReactElement {
  useAnnouncement(title);

  return (
    <View accessible style={styles.container}>
      {graphic}
      <View style={styles.text}>
        <Text variant="subtitle">{title}</Text>
        <Text color="textMuted">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xxs },
});
