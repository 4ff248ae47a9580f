import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import Location01Icon from "@hugeicons/core-free-icons/Location01Icon";
import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, type IconSource } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TONE_COLORS, type ColorPair } from "@/components/ui/tones";
import { radii, spacing, useTheme } from "@/theme";

import { usePhraseTest, type PhraseTestStatus } from "../hooks/usePhraseTest";
import type { VoiceTests } from "../hooks/useVoiceTests";

const STATUS_APPEARANCES: Record<PhraseTestStatus, ColorPair & { icon: IconSource }> = {
  starting: { ...TONE_COLORS.primary, icon: Mic01Icon },
  listening: { ...TONE_COLORS.primary, icon: Mic01Icon },
  detected: { background: "marker", foreground: "onMarker", icon: Location01Icon },
  tooQuiet: { ...TONE_COLORS.warning, icon: Alert02Icon },
};

/** Listens while mounted. The panel's color shows the result from across a studio. */
export function PhraseTestPanel({ voiceTests }: { voiceTests: VoiceTests }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, transcript } = usePhraseTest(voiceTests);
  const { background, foreground, icon } = STATUS_APPEARANCES[status];

  return (
    <View style={[styles.panel, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
      <View style={styles.content}>
        <Text aria-live="polite" variant="bodyStrong" color={foreground}>
          {t(`settings.phraseTest.${status}`)}
        </Text>
        <Text variant="bodySmall" color={foreground}>
          {transcript === ""
            ? t("settings.phraseTest.prompt")
            : t("settings.phraseTest.transcript", { text: transcript })}
        </Text>
        {status === "tooQuiet" && (
          <Text variant="bodySmall" color={foreground}>
            {t("settings.phraseTest.tooQuietHint")}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", gap: spacing.md, padding: spacing.lg, borderRadius: radii.md },
  content: { flex: 1 },
});
