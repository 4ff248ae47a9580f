import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";

import { iconSizes, MAX_CONTROL_FONT_SCALE, sizes, spacing } from "@/theme";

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
  const [sideWidth, setSideWidth] = useState<number>(sizes.touchTarget);

  // Both sides take the width of the wider one, which keeps the title centered.
  function handleSideLayout({ nativeEvent }: LayoutChangeEvent): void {
    const measuredWidth = Math.floor(nativeEvent.layout.width);
    setSideWidth((currentWidth) => Math.max(currentWidth, measuredWidth));
  }

  return (
    <View style={styles.header}>
      <View onLayout={handleSideLayout} style={[styles.side, { minWidth: sideWidth }]}>
        {onBack && (
          <IconButton
            icon={ArrowLeft01Icon}
            iconSize={iconSizes.xl}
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
      <View
        onLayout={handleSideLayout}
        style={[styles.side, styles.trailingSide, { minWidth: sideWidth }]}
      >
        {trailing}
      </View>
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
  side: { flexDirection: "row", alignItems: "center" },
  trailingSide: { justifyContent: "flex-end" },
  titles: { flex: 1 },
});
