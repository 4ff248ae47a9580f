import GoBackward5SecIcon from "@hugeicons/core-free-icons/GoBackward5SecIcon";
import GoBackward10SecIcon from "@hugeicons/core-free-icons/GoBackward10SecIcon";
import GoBackward15SecIcon from "@hugeicons/core-free-icons/GoBackward15SecIcon";
import GoForward5SecIcon from "@hugeicons/core-free-icons/GoForward5SecIcon";
import GoForward10SecIcon from "@hugeicons/core-free-icons/GoForward10SecIcon";
import GoForward15SecIcon from "@hugeicons/core-free-icons/GoForward15SecIcon";
import NextIcon from "@hugeicons/core-free-icons/NextIcon";
import PreviousIcon from "@hugeicons/core-free-icons/PreviousIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { CaptionedButton } from "@/components/media/CaptionedButton";
import type { IconSource } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { findNextMarker, findPreviousMarker } from "@/domain/markerNavigation";
import type { SkipStepSec } from "@/domain/settings";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settings/settingsSlice";
import { spacing } from "@/theme";

import { usePlaybackSelector, useReview } from "../hooks/useReview";
import { PlayButton } from "./PlayButton";

const SKIP_ICON_SIZE = 30;
const SKIP_ICONS: Record<SkipStepSec, { back: IconSource; forward: IconSource }> = {
  5: { back: GoBackward5SecIcon, forward: GoForward5SecIcon },
  10: { back: GoBackward10SecIcon, forward: GoForward10SecIcon },
  15: { back: GoBackward15SecIcon, forward: GoForward15SecIcon },
};

type TransportControlsProps = {
  playButtonSize: number;
  /** Applies to the four buttons around Play. */
  buttonStyle?: StyleProp<ViewStyle>;
};

export function TransportControls({
  playButtonSize,
  buttonStyle,
}: TransportControlsProps): ReactElement {
  const { t } = useTranslation();
  const { filter, skipBack, skipForward, jumpToPreviousMarker, jumpToNextMarker } = useReview();
  const skipSec = useAppSelector((state) => selectSettings(state).skipSec);
  const hasPrevious = usePlaybackSelector(
    (state) => findPreviousMarker(filter.markers, state) !== undefined,
  );
  const hasNext = usePlaybackSelector(
    (state) => findNextMarker(filter.markers, state) !== undefined,
  );

  return (
    <View style={styles.row}>
      <CaptionedButton
        icon={PreviousIcon}
        caption={t("player.previous")}
        aria-label={t("player.previousMarker")}
        color="marker"
        disabled={!hasPrevious}
        style={buttonStyle}
        onPress={jumpToPreviousMarker}
      />
      <IconButton
        icon={SKIP_ICONS[skipSec].back}
        label={t("player.skipBack", { seconds: skipSec })}
        iconSize={SKIP_ICON_SIZE}
        style={buttonStyle}
        onPress={skipBack}
      />
      <PlayButton size={playButtonSize} />
      <IconButton
        icon={SKIP_ICONS[skipSec].forward}
        label={t("player.skipForward", { seconds: skipSec })}
        iconSize={SKIP_ICON_SIZE}
        style={buttonStyle}
        onPress={skipForward}
      />
      <CaptionedButton
        icon={NextIcon}
        caption={t("player.next")}
        aria-label={t("player.nextMarker")}
        color="marker"
        disabled={!hasNext}
        style={buttonStyle}
        onPress={jumpToNextMarker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
});
