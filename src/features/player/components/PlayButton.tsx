import PauseIcon from "@hugeicons/core-free-icons/PauseIcon";
import PlayIcon from "@hugeicons/core-free-icons/PlayIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getHitSlop } from "@/components/ui/getHitSlop";
import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { createThemedStyles, radii } from "@/theme";

import { usePlaybackSelector, useReview } from "../hooks/useReview";

const ICON_SIZE_RATIO = 0.44;

export function PlayButton({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { playback } = useReview();
  const isPlaying = usePlaybackSelector(({ status }) => status === "playing");

  return (
    <ScalePressable
      aria-label={t(isPlaying ? "player.pause" : "player.play")}
      hitSlop={getHitSlop(size)}
      style={[styles.button, { width: size, height: size }]}
      onPress={playback.togglePlaying}
    >
      <Icon
        icon={isPlaying ? PauseIcon : PlayIcon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color="stageSolid"
        isFilled
      />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.onStage,
  },
}));
