import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import FilterIcon from "@hugeicons/core-free-icons/FilterIcon";
import FlipHorizontalIcon from "@hugeicons/core-free-icons/FlipHorizontalIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { getHitSlop } from "@/components/ui/getHitSlop";
import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import { createThemedStyles, iconSizes, radii, sizes, spacing } from "@/theme";

import { useReview } from "../hooks/useReview";

/** Shows that a student filter is on, and clears it when pressed. */
function FilterPill({ name, onClear }: { name: string; onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScalePressable
      aria-label={t("player.filter.clear", { name })}
      haptic="selection"
      hitSlop={getHitSlop(sizes.smallControl)}
      style={styles.pill}
      onPress={onClear}
    >
      <Icon icon={FilterIcon} size={iconSizes.xs} color="onPrimary" />
      <Text variant="label" color="onPrimary" numberOfLines={1} style={styles.label}>
        {t("player.filter.active", { name })}
      </Text>
      <Icon icon={Cancel01Icon} size={iconSizes.xs} color="onPrimary" />
    </ScalePressable>
  );
}

type StageBadgesProps = {
  /** If true, a badge shows that Mirror is on: left and right in a note depend on it. */
  areToolsHidden: boolean;
  style?: StyleProp<ViewStyle>;
};

export function StageBadges({ areToolsHidden, style }: StageBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { video, filter } = useReview();
  const hasMirrorBadge = areToolsHidden && video.isMirrored;
  if (!filter.student && !hasMirrorBadge) return null;

  return (
    <View style={[styles.badges, style]}>
      {filter.student && (
        <FilterPill name={filter.student.name} onClear={() => filter.selectStudent(null)} />
      )}
      {hasMirrorBadge && (
        <Pill
          label={t("player.tools.mirrored")}
          icon={FlipHorizontalIcon}
          tone="overVideo"
          size="medium"
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badges: { flexDirection: "row", alignSelf: "flex-start", gap: spacing.sm },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    height: sizes.smallControl,
    maxWidth: 200,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  label: { flexShrink: 1 },
}));
