import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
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
    <EmptyState
      icon={Alert02Icon}
      tone="danger"
      title={t("library.loadFailed.title")}
      message={t("library.loadFailed.message")}
    >
      <Button label={t("common.retry")} onPress={retry} />
    </EmptyState>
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
