import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { iconSizes, radii, sizes, spacing, useTheme } from "@/theme";

import { Icon, type IconSource } from "./Icon";
import { IconButton } from "./IconButton";
import type { LabeledAction } from "./labeledAction";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";
import { TONE_COLORS, type StatusTone } from "./tones";

type BannerProps = {
  tone?: StatusTone;
  title?: string;
  message: string;
  icon?: IconSource;
  action?: LabeledAction;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
};

const TONE_ICONS: Record<StatusTone, IconSource> = {
  info: InformationCircleIcon,
  success: CheckmarkCircle02Icon,
  warning: Alert02Icon,
  danger: AlertCircleIcon,
};

export function Banner({
  tone = "info",
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="bodySmall" color={foreground}>
          {message}
        </Text>
        {action && (
          <ScalePressable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </ScalePressable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={Cancel01Icon}
          iconSize={iconSizes.md}
          label={t("common.dismiss")}
          color={foreground}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

// Negative margins let the 44-point touch targets overlap the padding instead of adding height.
const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
  },
  content: { flex: 1 },
  action: {
    alignSelf: "flex-start",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: "underline" },
  dismiss: { margin: -spacing.md },
});
