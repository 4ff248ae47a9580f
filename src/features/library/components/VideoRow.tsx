import MoreVerticalIcon from "@hugeicons/core-free-icons/MoreVerticalIcon";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { useHaptics } from "@/components/ui/HapticsProvider";
import { IconButton } from "@/components/ui/IconButton";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { formatDuration } from "@/domain/timecode";
import type { VideoSummary } from "@/domain/video";
import { formatDateTime } from "@/i18n/formatters";
import { useAppSelector } from "@/store/hooks";
import { selectVideoAvailability } from "@/store/videos/videoFilesSlice";
import { spacing } from "@/theme";

import { AvailabilityNotice } from "./AvailabilityNotice";
import { VideoOverview } from "./VideoOverview";

export const VideoRow = memo(function VideoRow({ video }: { video: VideoSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const availability = useAppSelector((state) =>
    video.status === "missing" ? "missing" : selectVideoAvailability(state, video.id),
  );

  const openMenu = (): void => navigation.navigate("VideoMenu", { videoId: video.id });
  const label = [
    video.title,
    formatDateTime(video.createdAt),
    formatDuration(video.durationMs),
    t("common.markerCount", { count: video.markerCount }),
  ].join(", ");

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ScalePressable
          aria-label={label}
          onPress={() => navigation.navigate("Player", { videoId: video.id })}
          onLongPress={() => {
            playHaptic("medium");
            openMenu();
          }}
          style={styles.overview}
        >
          <VideoOverview video={video} />
        </ScalePressable>
        <IconButton
          icon={MoreVerticalIcon}
          label={t("library.row.menu", { title: video.title })}
          color="textMuted"
          onPress={openMenu}
        />
      </View>
      {availability && availability !== "available" && (
        // The key resets the notice's state when the list recycles this row.
        <AvailabilityNotice key={video.id} videoId={video.id} availability={availability} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  row: { flexDirection: "row", alignItems: "center" },
  overview: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.sm },
});
