import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SegmentedControl, type SegmentedControlProps } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme";

export function SegmentedRow<Value extends string | number>(
  controlProps: SegmentedControlProps<Value>,
): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="subtitle">{controlProps.label}</Text>
      <SegmentedControl {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
