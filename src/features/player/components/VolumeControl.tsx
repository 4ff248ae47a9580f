import VolumeHighIcon from "@hugeicons/core-free-icons/VolumeHighIcon";
import VolumeLowIcon from "@hugeicons/core-free-icons/VolumeLowIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Slider } from "@/components/ui/Slider";
import { useFailureToast } from "@/components/ui/useFailureToast";
import { SETTING_RANGES } from "@/domain/settings";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settings/settingsSlice";
import { updateSettings } from "@/store/settings/settingsThunks";
import { iconSizes, spacing } from "@/theme";

import { useReview } from "../hooks/useReview";

/** Equal to the height of the speed picker, which replaces this row without moving the dock. */
const ROW_HEIGHT = 50;

export function VolumeControl(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportFailure = useFailureToast("storeVolume");
  const { playback } = useReview();
  const storedVolume = useAppSelector((state) => selectSettings(state).volume);

  function storeVolume(volume: number): void {
    dispatch(updateSettings({ volume })).catch(reportFailure);
  }

  return (
    <View style={styles.row}>
      <Icon icon={VolumeLowIcon} size={iconSizes.md} color="onStageMuted" />
      <Slider
        {...SETTING_RANGES.volume}
        label={t("player.volume")}
        value={storedVolume}
        valueText={t("common.percent", { percent: Math.round(storedVolume * 100) })}
        color="textMuted"
        style={styles.slider}
        onChange={playback.setVolume}
        onCommit={storeVolume}
      />
      <Icon icon={VolumeHighIcon} size={iconSizes.md} color="onStageMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    height: ROW_HEIGHT,
    paddingHorizontal: spacing.md,
  },
  slider: { flex: 1 },
});
