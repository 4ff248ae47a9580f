import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { THUMBNAIL_SIZE } from "@/components/media/VideoThumbnail";
import { Card } from "@/components/ui/Card";
import { Skeleton } from "@/components/ui/Skeleton";
import { radii, spacing } from "@/theme";

const FIRST_PAGE_ROW_COUNT = 5;

/** A placeholder for the first page with its heading, or for one row of the next page. */
export function LibrarySkeleton({ isFirstPage }: { isFirstPage: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("library.loading")} style={styles.container}>
      {isFirstPage && <Skeleton width={80} height={12} style={styles.heading} />}
      {Array.from({ length: isFirstPage ? FIRST_PAGE_ROW_COUNT : 1 }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton {...THUMBNAIL_SIZE} radius={radii.md} />
          <View style={styles.lines}>
            <Skeleton width={140} height={14} />
            <Skeleton width={100} height={10} />
            <Skeleton width={96} height={22} radius={radii.pill} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  heading: { marginTop: spacing.md },
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.sm },
  lines: { gap: spacing.sm },
});
