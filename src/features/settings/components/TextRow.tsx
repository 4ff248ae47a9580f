import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme";

export function TextRow({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="subtitle">{title}</Text>
      <Text variant="bodySmall" color="textMuted">
        {body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: spacing.md },
});
