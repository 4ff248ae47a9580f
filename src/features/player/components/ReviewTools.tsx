import FlipHorizontalIcon from "@hugeicons/core-free-icons/FlipHorizontalIcon";
import PencilIcon from "@hugeicons/core-free-icons/PencilIcon";
import RepeatIcon from "@hugeicons/core-free-icons/RepeatIcon";
import Timer02Icon from "@hugeicons/core-free-icons/Timer02Icon";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CaptionedButton } from "@/components/media/CaptionedButton";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useFailureToast } from "@/components/ui/useFailureToast";
import { PLAYBACK_SPEEDS, type PlaybackSpeed } from "@/domain/playback";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settings/settingsSlice";
import { updateSettings } from "@/store/settings/settingsThunks";
import { updateVideo } from "@/store/videos/videoThunks";
import { spacing } from "@/theme";

import { usePlaybackSelector, useReview } from "../hooks/useReview";

/** The row of tools. `children` appear under it, except while the speed picker is open there. */
export function ReviewTools({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportFailure = useFailureToast("review tool change");
  const { video, playback, filter, toggleLoop, drawAtPosition } = useReview();
  const leadInEnabled = useAppSelector((state) => selectSettings(state).leadInEnabled);
  const speed = usePlaybackSelector((state) => state.speed);
  const isLooping = usePlaybackSelector(({ loop }) => loop !== null);
  const [isSpeedPickerOpen, setIsSpeedPickerOpen] = useState(false);

  function formatSpeed(value: PlaybackSpeed): string {
    return t("player.tools.speedValue", { speed: value });
  }

  function selectSpeed(value: PlaybackSpeed): void {
    playback.setSpeed(value);
    setIsSpeedPickerOpen(false);
  }

  function toggleLeadIn(): void {
    dispatch(updateSettings({ leadInEnabled: !leadInEnabled })).catch(reportFailure);
  }

  function toggleMirror(): void {
    dispatch(updateVideo(video.id, { isMirrored: !video.isMirrored })).catch(reportFailure);
  }

  return (
    <View style={styles.tools}>
      <View style={styles.row}>
        <CaptionedButton
          icon={Timer02Icon}
          caption={t("player.tools.leadIn")}
          isSelected={leadInEnabled}
          style={styles.tool}
          onPress={toggleLeadIn}
        />
        <CaptionedButton
          icon={formatSpeed(speed)}
          caption={t("player.tools.speed")}
          aria-valuetext={formatSpeed(speed)}
          aria-expanded={isSpeedPickerOpen}
          isSelected={isSpeedPickerOpen || speed !== 1}
          style={styles.tool}
          onPress={() => setIsSpeedPickerOpen(!isSpeedPickerOpen)}
        />
        <CaptionedButton
          icon={RepeatIcon}
          caption={t("player.tools.loop")}
          isSelected={isLooping}
          disabled={filter.markers.length === 0}
          style={styles.tool}
          onPress={toggleLoop}
        />
        <CaptionedButton
          icon={FlipHorizontalIcon}
          caption={t("player.tools.mirror")}
          isSelected={video.isMirrored}
          style={styles.tool}
          onPress={toggleMirror}
        />
        <CaptionedButton
          icon={PencilIcon}
          caption={t("player.tools.draw")}
          style={styles.tool}
          onPress={drawAtPosition}
        />
      </View>
      {isSpeedPickerOpen ? (
        <SegmentedControl
          label={t("player.tools.speedPicker")}
          options={PLAYBACK_SPEEDS.map((value) => ({ value, label: formatSpeed(value) }))}
          value={speed}
          onChange={selectSpeed}
        />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: spacing.xs },
  row: { flexDirection: "row", gap: spacing.xs },
  tool: { flex: 1 },
});
