import ReloadIcon from "@hugeicons/core-free-icons/ReloadIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Skeleton } from "@/components/ui/Skeleton";
import type { Rect } from "@/domain/videoViewport";
import { useTheme } from "@/theme";

import { usePlaybackSelector, useReview } from "../hooks/useReview";

/** Covers the frame while the video loads, and offers a replay once it has ended. */
export function StageStatus({ frame }: { frame: Rect }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playback } = useReview();
  const isLoading = usePlaybackSelector(({ status }) => status === "loading");
  const hasEnded = usePlaybackSelector(({ status }) => status === "ended");
  if (!isLoading && !hasEnded) return null;

  return (
    <View
      style={[
        styles.overlay,
        { left: frame.x, top: frame.y, width: frame.width, height: frame.height },
      ]}
    >
      {isLoading ? (
        <>
          <Skeleton height={frame.height} radius={0} style={StyleSheet.absoluteFill} />
          <ActivityIndicator aria-label={t("player.loading")} color={colors.onStage} />
        </>
      ) : (
        <Button
          label={t("player.watchAgain")}
          icon={ReloadIcon}
          variant="tinted"
          size="medium"
          onPress={playback.togglePlaying}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
});
