import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon";
import ArrowUp01Icon from "@hugeicons/core-free-icons/ArrowUp01Icon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import type { NumberedMarker } from "@/domain/marker";
import { formatTimecode } from "@/domain/timecode";
import { iconSizes, spacing } from "@/theme";

import { useReview } from "../hooks/useReview";

type NotesPanelHeaderProps = {
  marker: NumberedMarker;
  isCollapsed: boolean;
  onToggleCollapsed: () => void;
};

export function NotesPanelHeader({
  marker,
  isCollapsed,
  onToggleCollapsed,
}: NotesPanelHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { allMarkers, editMarker } = useReview();

  return (
    <View style={styles.header}>
      <Pill
        label={t("player.panel.position", { number: marker.number, total: allMarkers.length })}
        tone="marker"

        style={styles.position}
      />
      <Text variant="label" color="textSecondary" style={styles.time}>
        {formatTimecode(marker.timeMs)}
      </Text>
      {!isCollapsed && (
        <IconButton
          icon={PencilEdit02Icon}
          label={t("player.list.edit", { number: marker.number })}
          iconSize={iconSizes.md}
          color="onStageMuted"
          onPress={() => editMarker(marker)}
        />
      )}
      <IconButton
        icon={isCollapsed ? ArrowUp01Icon : ArrowDown01Icon}
        label={t(isCollapsed ? "player.panel.expand" : "player.panel.collapse")}
        color="onStageMuted"
        onPress={onToggleCollapsed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  position: { alignSelf: "center" },
  time: { flexGrow: 1, marginLeft: spacing.sm },
});
