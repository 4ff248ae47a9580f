import Location01Icon from "@hugeicons/core-free-icons/Location01Icon";
import LocationAdd01Icon from "@hugeicons/core-free-icons/LocationAdd01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { Marker } from "@/domain/marker";
import { formatTimecode } from "@/domain/timecode";
import { iconSizes, spacing } from "@/theme";

/** The content of the notes panel before the first marker, or for a video without markers. */
export function NotesPanelHint({ firstMarker }: { firstMarker: Marker | undefined }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.hint}>
      <Icon
        icon={firstMarker ? Location01Icon : LocationAdd01Icon}
        size={iconSizes.xl}
        color="marker"
      />
      <View style={styles.text}>
        <Text variant="subtitle" color="onStage">
          {firstMarker
            ? t("player.panel.firstMarkerTitle", { time: formatTimecode(firstMarker.timeMs) })
            : t("player.panel.emptyTitle")}
        </Text>
        <Text variant="bodySmall" color="onStageMuted">
          {t(firstMarker ? "player.panel.firstMarkerMessage" : "player.panel.emptyMessage")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
