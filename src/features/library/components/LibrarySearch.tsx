import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import SearchRemoveIcon from "@hugeicons/core-free-icons/SearchRemoveIcon";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SearchField } from "@/components/ui/SearchField";
import { useHardwareBack } from "@/components/ui/useHardwareBack";
import { parseSearchTerms, type SearchFilter } from "@/domain/search";
import { sizes, spacing } from "@/theme";

import { useMatchRows } from "../hooks/useMatchRows";
import { LibraryList } from "./LibraryList";

export function LibrarySearch({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const filter = useMemo((): SearchFilter | null => {
    const terms = parseSearchTerms(query);
    return terms.length > 0 ? { type: "text", terms } : null;
  }, [query]);
  const matchRows = useMatchRows(filter);
  useHardwareBack(onCancel);

  return (
    <>
      <View style={styles.bar}>
        <SearchField
          autoFocus
          value={query}
          onChangeText={setQuery}
          placeholder={t("library.search.placeholder")}
          style={styles.field}
        />
        <Button label={t("common.cancel")} variant="text" size="medium" onPress={onCancel} />
      </View>
      <LibraryList
        pagedRows={matchRows}
        emptyState={
          filter ? (
            <EmptyState
              icon={SearchRemoveIcon}
              title={t("library.search.noResultsTitle")}
              message={t("library.search.noResultsMessage")}
            />
          ) : (
            <EmptyState
              icon={Search01Icon}
              title={t("library.search.promptTitle")}
              message={t("library.search.promptMessage")}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  field: { flex: 1 },
});
