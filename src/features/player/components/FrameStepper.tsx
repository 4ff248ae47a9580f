import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon";
import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { IconSource } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { getFrameStepTimeMs } from "@/domain/playback";
import { iconSizes, spacing } from "@/theme";

import { usePlaybackSelector, useReview } from "../hooks/useReview";
import { TIME_ROW_HEIGHT } from "../timelineMetrics";

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 120;

type FrameStepButtonProps = { icon: IconSource; label: string; frameCount: -1 | 1 };

function FrameStepButton({ icon, label, frameCount }: FrameStepButtonProps): ReactElement {
  const { video, playback } = useReview();
  const [isHeld, setIsHeld] = useState(false);

  function stepFrame(): void {
    playback.seekTo(getFrameStepTimeMs(playback.getState().positionMs, frameCount, video));
  }

  function startRepeating(): void {
    stepFrame();
    setIsHeld(true);
  }

  const repeatStep = useEffectEvent(stepFrame);
  useEffect(() => {
    if (!isHeld) return undefined;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <IconButton
      icon={icon}
      label={label}
      variant="neutral"
      size={TIME_ROW_HEIGHT}
      iconSize={iconSizes.sm}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={stepFrame}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

/** The two frame-step buttons, shown while the video is paused. Holding one repeats it. */
export function FrameStepper({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const isPaused = usePlaybackSelector(({ status }) => status === "paused" || status === "ended");
  if (!isPaused) return null;

  return (
    <View style={[styles.stepper, style]}>
      <FrameStepButton icon={ArrowLeft01Icon} label={t("player.frame.previous")} frameCount={-1} />
      <Text aria-hidden variant="micro" color="onStageMuted">
        {t("player.frame.label")}
      </Text>
      <FrameStepButton icon={ArrowRight01Icon} label={t("player.frame.next")} frameCount={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
