import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { FailureState } from "@/components/ui/FailureState";
import { spacing } from "@/theme";

import type { PagedRows } from "../libraryRows";
import { LibrarySkeleton } from "./LibrarySkeleton";

type ListFooterProps = { pagedRows: PagedRows; emptyState?: ReactElement };

/** Shows the loading, failure or empty state of `pagedRows` below the rows that have loaded. */
export function ListFooter({ pagedRows, emptyState }: ListFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { rows, status, retry } = pagedRows;
  const isFirstPage = rows.length === 0;

  if (status === "complete") {
    return isFirstPage ? <View style={styles.emptyState}>{emptyState}</View> : null;
  }
  if (status === "incomplete") return <LibrarySkeleton isFirstPage={isFirstPage} />;

  return isFirstPage ? (
    <FailureState
      title={t("library.loadFailed.title")}
      message={t("library.loadFailed.message")}
      onRetry={retry}
    />
  ) : (
    <Banner
      tone="danger"
      message={t("library.loadFailed.olderVideos")}
      action={{ label: t("common.retry"), onPress: retry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: spacing.xl },
  banner: { marginHorizontal: spacing.lg },
});
