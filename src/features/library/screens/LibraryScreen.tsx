import MoreHorizontalIcon from "@hugeicons/core-free-icons/MoreHorizontalIcon";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { Logo } from "@/components/ui/Logo";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";

import { EmptyLibrary } from "../components/EmptyLibrary";
import { LibrarySearch } from "../components/LibrarySearch";
import { VideoBrowser } from "../components/VideoBrowser";
import { useVideoRows } from "../hooks/useVideoRows";

const SAFE_AREA_EDGES = ["top", "left", "right"] as const;

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const videoRows = useVideoRows();
  const [isSearching, setIsSearching] = useState(false);

  if (isSearching) {
    return (
      <Screen edges={SAFE_AREA_EDGES}>
        <LibrarySearch onCancel={() => setIsSearching(false)} />
      </Screen>
    );
  }

  return (
    <Screen edges={SAFE_AREA_EDGES}>
      <TabHeader
        title={t("common.appName")}
        leading={<Logo />}
        trailing={
          <IconButton
            icon={MoreHorizontalIcon}
            label={t("library.menu.open")}
            onPress={() => navigation.navigate("LibraryMenu")}
          />
        }
      />
      {videoRows.status === "complete" && videoRows.rows.length === 0 ? (
        <EmptyLibrary />
      ) : (
        <VideoBrowser videoRows={videoRows} onSearch={() => setIsSearching(true)} />
      )}
    </Screen>
  );
}
