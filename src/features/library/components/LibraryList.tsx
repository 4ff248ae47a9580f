import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme";

import type { LibraryRow, PagedRows } from "../libraryRows";
import { ListFooter } from "./ListFooter";
import { NoteMatchRow, VideoMatchRow } from "./MatchRows";
import { VideoRow } from "./VideoRow";

type LibraryListProps = {
  pagedRows: PagedRows;
  header?: ReactElement;
  emptyState?: ReactElement;
};

function renderRow({ item: row }: { item: LibraryRow }): ReactElement {
  switch (row.type) {
    case "heading":
      return (
        <Text role="heading" variant="overline" color="textMuted" style={styles.heading}>
          {row.text}
        </Text>
      );
    case "video":
      return <VideoRow video={row.video} />;
    case "videoMatch":
      return <VideoMatchRow match={row} />;
    case "noteMatch":
      return <NoteMatchRow match={row} />;
  }
}

export function LibraryList({ pagedRows, header, emptyState }: LibraryListProps): ReactElement {
  const { rows, status, loadMore } = pagedRows;
  const listRef = useRef<FlashListRef<LibraryRow>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      testID="library-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      ListFooterComponent={<ListFooter pagedRows={pagedRows} emptyState={emptyState} />}
      onEndReached={status === "incomplete" && rows.length > 0 ? loadMore : undefined}
      onEndReachedThreshold={1}
      // The default would keep a new video above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
