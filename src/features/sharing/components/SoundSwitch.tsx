import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Switch } from "@/components/ui/Switch";
import { Text } from "@/components/ui/Text";
import { createThemedStyles, radii, spacing } from "@/theme";

import type { SoundChoice } from "../hooks/useHighlights";

type SoundSwitchProps = SoundChoice & { style?: StyleProp<ViewStyle> };

export function SoundSwitch({
  includeAudio,
  hasOtherDictation,
  onChange,
  style,
}: SoundSwitchProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = includeAudio ? "on" : "off";
  const color = includeAudio && hasOtherDictation ? "warningText" : "textMuted";

  return (
    <View style={[styles.row, style]}>
      <View style={styles.labels}>
        <Text variant="label">{t("sharing.sound.label")}</Text>
        <Text variant="caption" color={color} aria-live="polite">
          {t(
            hasOtherDictation
              ? `sharing.sound.${position}WithOtherNotes`
              : `sharing.sound.${position}`,
          )}
        </Text>
      </View>
      <Switch label={t("sharing.sound.label")} value={includeAudio} onValueChange={onChange} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.cardBorder,
  },
  labels: { flex: 1 },
}));
