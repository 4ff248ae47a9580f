import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { Text } from "@/components/ui/Text";
import { applyGain, isLevelAboveThreshold, type DetectionSettings } from "@/domain/voiceLevel";

import { formatLevel } from "../levelMeterScale";

type LevelReadoutProps = DetectionSettings & { levelDbfs: SharedValue<number> };

/** Levels arrive too often to read as a number, so the readout samples them. */
const SAMPLE_INTERVAL_MS = 250;

export function LevelReadout({ levelDbfs, ...settings }: LevelReadoutProps): ReactElement {
  const { t } = useTranslation();
  const [sampleDbfs, setSampleDbfs] = useState(-Infinity);

  useEffect(() => {
    const intervalId = setInterval(() => setSampleDbfs(levelDbfs.get()), SAMPLE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [levelDbfs]);

  const level = formatLevel(applyGain(sampleDbfs, settings.micGain));
  const valueText = isLevelAboveThreshold(sampleDbfs, settings)
    ? t("settings.meter.levelAboveThreshold", { level })
    : t("settings.meter.levelBelowThreshold", { level });

  return (
    <View accessible role="meter" aria-label={t("settings.meter.label")} aria-valuetext={valueText}>
      <Text variant="captionStrong">{t("settings.meter.level", { level })}</Text>
    </View>
  );
}
