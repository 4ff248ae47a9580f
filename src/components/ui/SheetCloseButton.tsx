import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { iconSizes, sizes, spacing } from "@/theme";

import { IconButton } from "./IconButton";

export function SheetCloseButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={Cancel01Icon}
      label={t("common.close")}
      variant="neutral"
      size={sizes.smallControl}
      iconSize={iconSizes.md}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: spacing.sm } });
