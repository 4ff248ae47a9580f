import InboxDownloadIcon from "@hugeicons/core-free-icons/InboxDownloadIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { formatByteSize } from "@/i18n/formatters";
import type { PackageSummary } from "@/store/receive/packageSummary";
import { spacing, typography } from "@/theme";

/** Shows a skeleton while `summary` is null. */
export function PackageCard({ summary }: { summary: PackageSummary | null }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <IconBadge icon={InboxDownloadIcon} size={72} />
      {summary ? (
        <View style={styles.text}>
          <Text variant="titleSmall" color="heading" align="center" numberOfLines={2}>
            {summary.title}
          </Text>
          <Text variant="bodySmall" color="textMuted" align="center">
            {t("receive.details", {
              markers: t("common.markerCount", { count: summary.markerCount }),
              size: formatByteSize(summary.sizeBytes),
            })}
          </Text>
        </View>
      ) : (
        <View style={styles.text}>
          <Skeleton width="60%" height={typography.titleSmall.lineHeight} />
          <Skeleton width="40%" height={typography.bodySmall.lineHeight} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.lg, padding: spacing.xl },
  text: { alignItems: "center", alignSelf: "stretch", gap: spacing.xs },
});
