import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import PencilIcon from "@hugeicons/core-free-icons/PencilIcon";
import Tap01Icon from "@hugeicons/core-free-icons/Tap01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import type { NumberedMarker } from "@/domain/marker";
import { formatTimecode } from "@/domain/timecode";
import { createThemedStyles, iconSizes, radii, spacing } from "@/theme";

import { getMarkerAccessibilityLabel, getNoteOrPlaceholder, hasNote } from "../markerText";

const NUMBER_SIZE = 32;
const COLLAPSED_NOTE_LINE_COUNT = 3;

type MarkerRowProps = {
  marker: NumberedMarker;
  isCurrent: boolean;
  isNoteExpanded: boolean;
  onPress: () => void;
  onEdit: () => void;
  onDelete: () => void;
};

export function MarkerRow({
  marker,
  isCurrent,
  isNoteExpanded,
  onPress,
  onEdit,
  onDelete,
}: MarkerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { number, source } = marker;

  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <ScalePressable
        aria-label={getMarkerAccessibilityLabel(marker, t)}
        aria-selected={isCurrent}
        style={styles.summary}
        onPress={onPress}
      >
        <View style={[styles.number, isCurrent && styles.currentNumber]}>
          <Text variant="label" color={isCurrent ? "onMarker" : "text"}>
            {number}
          </Text>
        </View>
        <View style={styles.text}>
          <View style={styles.details}>
            <Text variant="label" color="primary">
              {formatTimecode(marker.timeMs)}
            </Text>
            {source !== "imported" && (
              <Icon
                icon={source === "voice" ? Mic01Icon : Tap01Icon}
                size={iconSizes.xs}
                color="textMuted"
              />
            )}
            {marker.drawing.length > 0 && (
              <Icon icon={PencilIcon} size={iconSizes.xs} color="textMuted" />
            )}
          </View>
          <Text
            color={hasNote(marker) ? "text" : "textMuted"}
            numberOfLines={isNoteExpanded ? undefined : COLLAPSED_NOTE_LINE_COUNT}
          >
            {getNoteOrPlaceholder(marker, t)}
          </Text>
        </View>
      </ScalePressable>
      <IconButton
        icon={PencilEdit02Icon}
        label={t("player.list.edit", { number })}
        iconSize={iconSizes.md}
        color="textMuted"
        onPress={onEdit}
      />
      <IconButton
        icon={Delete02Icon}
        label={t("player.list.delete", { number })}
        iconSize={iconSizes.md}
        color="textMuted"
        onPress={onDelete}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  currentRow: { backgroundColor: colors.primaryTint },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 60,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  number: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: NUMBER_SIZE,
    height: NUMBER_SIZE,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.controlFill,
  },
  currentNumber: { backgroundColor: colors.marker },
  text: { flex: 1 },
  details: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
}));
