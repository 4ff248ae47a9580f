import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import { truncateCharacters } from "@/lib/text";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";

export function StudentRow({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScalePressable
      aria-label={t("settings.students.edit", { name })}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.avatar}>
        <Text variant="label" color="primary">
          {truncateCharacters(name, 1).toUpperCase()}
        </Text>
      </View>
      <Text variant="subtitle" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Icon icon={PencilEdit02Icon} color="textMuted" />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  name: { flex: 1 },
}));
