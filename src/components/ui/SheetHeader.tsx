import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from "@/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type SheetHeaderProps = { title: string; action?: ReactNode; onClose: () => void };

export function SheetHeader({ title, action, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        color="heading"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {action ?? (
        <IconButton
          icon={Cancel01Icon}
          label={t("common.close")}
          variant="neutral"
          size={32}
          iconSize={18}
          onPress={onClose}
          style={styles.closeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.header,
    marginVertical: spacing.xxs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  title: { flex: 1, marginVertical: spacing.sm },
  closeButton: { marginRight: spacing.sm },
});
