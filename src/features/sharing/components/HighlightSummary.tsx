import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { VideoThumbnail } from "@/components/media/VideoThumbnail";
import { Text } from "@/components/ui/Text";
import type { NumberedMarker } from "@/domain/marker";
import { getNoteText } from "@/domain/noteText";
import { formatTimecode } from "@/domain/timecode";
import type { TimeRange } from "@/domain/timeRange";
import type { Video } from "@/domain/video";
import { useServices } from "@/store/hooks";
import { getThumbnailUri } from "@/store/videos/videoUris";
import { spacing } from "@/theme";

import { formatMarkerName } from "../exportText";

type HighlightSummaryProps = { video: Video; marker: NumberedMarker; range: TimeRange };

export function HighlightSummary({ video, marker, range }: HighlightSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { fileStorage } = useServices();

  return (
    <View style={styles.row}>
      <VideoThumbnail
        uri={getThumbnailUri(video, fileStorage)}
        durationMs={range.endMs - range.startMs}
      />
      <View style={styles.labels}>
        <Text variant="subtitle" numberOfLines={2}>
          {getNoteText(marker, formatMarkerName)}
        </Text>
        <Text variant="caption" color="textMuted">
          {t("sharing.highlight.range", {
            start: formatTimecode(range.startMs),
            end: formatTimecode(range.endMs),
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  labels: { flex: 1, gap: spacing.xxs },
});
