import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import {
  createThemedStyles,
  iconSizes,
  MAX_CONTROL_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from "@/theme";

/** Looks like the search field that it opens. */
export function SearchButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScalePressable onPress={onPress} style={styles.button}>
      <Icon icon={Search01Icon} size={iconSizes.md} color="textMuted" />
      <Text color="textMuted" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {t("library.search.placeholder")}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
