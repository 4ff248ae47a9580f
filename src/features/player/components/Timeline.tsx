import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Text } from "@/components/ui/Text";
import { TimeText } from "@/components/ui/TimeText";
import { formatDuration, formatTimecode } from "@/domain/timecode";

import { usePlaybackSelector, useReview } from "../hooks/useReview";
import { TIME_ROW_HEIGHT, TRACK_INSET } from "../timelineMetrics";
import { FrameStepper } from "./FrameStepper";
import { TimelineTrack } from "./TimelineTrack";

type TimelineValueProps = { track: ReactNode; duration: ReactNode };

/**
 * The position as text and as the value of an adjustable element. It is the only component that
 * renders as the video plays, so everything else inside it arrives through props.
 */
function TimelineValue({ track, duration }: TimelineValueProps): ReactElement {
  const { t } = useTranslation();
  const { video, skipBack, skipForward, jumpToPreviousMarker, jumpToNextMarker } = useReview();
  const timecode = usePlaybackSelector(({ positionMs }) => formatTimecode(positionMs));
  const positionSec = usePlaybackSelector(({ positionMs }) => Math.floor(positionMs / 1000));
  const actions = [
    { name: "increment", perform: skipForward },
    { name: "decrement", perform: skipBack },
    { name: "nextMarker", label: t("player.nextMarker"), perform: jumpToNextMarker },
    { name: "previousMarker", label: t("player.previousMarker"), perform: jumpToPreviousMarker },
  ];

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t("player.timeline.label")}
      aria-valuemin={0}
      aria-valuemax={Math.floor(video.durationMs / 1000)}
      aria-valuenow={positionSec}
      aria-valuetext={t("player.timeline.value", {
        position: formatDuration(positionSec * 1000),
        duration: formatDuration(video.durationMs),
      })}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.perform()
      }
    >
      {track}
      <View style={styles.timeRow}>
        <TimeText text={timecode} variant="captionStrong" color="onStage" />
        {duration}
      </View>
    </View>
  );
}

/** The ends of the track are `TRACK_INSET` from the sides of the component. */
export function Timeline({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { video } = useReview();

  return (
    <View style={style}>
      <TimelineValue
        track={<TimelineTrack />}
        duration={
          <Text variant="captionStrong" color="onStageMuted">
            {formatDuration(video.durationMs)}
          </Text>
        }
      />
      <FrameStepper style={styles.frameStepper} />
    </View>
  );
}

const styles = StyleSheet.create({
  timeRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    height: TIME_ROW_HEIGHT,
    paddingHorizontal: TRACK_INSET,
  },
  frameStepper: { position: "absolute", bottom: 0, alignSelf: "center" },
});
