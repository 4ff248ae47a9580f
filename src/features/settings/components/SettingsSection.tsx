import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import type { IconSource } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme";

type SettingsSectionProps = {
  icon: IconSource;
  title: string;
  /** The rows. A divider is drawn between each pair. */
  children: ReactNode;
};

export function SettingsSection({ icon, title, children }: SettingsSectionProps): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <IconBadge icon={icon} size={30} shape="square" />
        <Text role="heading" variant="titleSmall" color="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Card style={styles.card}>
        {Children.map(rows, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
});
