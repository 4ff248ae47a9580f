import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Switch } from "@/components/ui/Switch";
import { Text } from "@/components/ui/Text";
import { createThemedStyles, radii, spacing } from "@/theme";

import type { AudioOption } from "../hooks/useHighlights";

type AudioSwitchProps = AudioOption & { style?: StyleProp<ViewStyle> };

export function AudioSwitch({
  includeAudio,
  hasOtherDictation,
  onChange,
  style,
}: AudioSwitchProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = includeAudio ? "on" : "off";
  const color = includeAudio && hasOtherDictation ? "warningText" : "textMuted";

  return (
    <View style={[styles.row, style]}>
      <View style={styles.labels}>
        <Text variant="label">{t("sharing.audio.label")}</Text>
        <Text variant="caption" color={color} aria-live="polite">
          {t(
            hasOtherDictation
              ? `sharing.audio.${position}WithOtherNotes`
              : `sharing.audio.${position}`,
          )}
        </Text>
      </View>
      <Switch label={t("sharing.audio.label")} value={includeAudio} onValueChange={onChange} />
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
