import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { opacities, sizes, spacing } from "@/theme";

import { Icon, type IconSource } from "./Icon";
import { IconBadge } from "./IconBadge";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";

type ListRowProps = {
  title: string;
  /** Keeps its contrast in a disabled row, where it gives the reason. */
  subtitle?: string;
  icon?: IconSource;
  tone?: "primary" | "danger";
  onPress?: () => void;
  hasChevron?: boolean;
  trailing?: ReactNode;
  disabled?: boolean;
};

const COLUMN_GAP = 14;

/** The distance from the left edge of a row with an icon to its title. */
export const LIST_ROW_LABEL_INSET = sizes.touchTarget + COLUMN_GAP;

export function ListRow({
  title,
  subtitle,
  icon,
  tone = "primary",
  onPress,
  hasChevron = false,
  trailing,
  disabled = false,
}: ListRowProps): ReactElement {
  const titleColor = tone === "danger" ? "danger" : "text";
  const content = (
    <>
      {icon && (
        <View style={disabled && styles.dimmed}>
          <IconBadge icon={icon} tone={tone} />
        </View>
      )}
      <View style={styles.labels}>
        <Text variant="subtitle" color={disabled ? "textMuted" : titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && !disabled && <Icon icon={ArrowRight01Icon} color="textMuted" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <ScalePressable
      aria-label={title}
      accessibilityHint={subtitle}
      disabled={disabled}
      isDimmed={false}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: COLUMN_GAP,
    minHeight: 56,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  labels: { flex: 1 },
  dimmed: { opacity: opacities.disabled },
});
