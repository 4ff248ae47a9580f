import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from "@/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  leading,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon={ArrowLeft01Icon}
            iconSize={24}
            label={t("common.back")}
            onPress={onBack}
          />
        )}
        {leading}
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="titleSmall"
          color="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.trailingSide]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  side: { flex: 1, flexDirection: "row", alignItems: "center", minWidth: sizes.touchTarget },
  trailingSide: { justifyContent: "flex-end" },
  titles: { flexShrink: 1 },
});
