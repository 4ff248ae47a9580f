import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import type { VideoSummary } from "@/domain/video";
import { spacing } from "@/theme";

import { VideoOverview } from "./VideoOverview";

/** Identifies the video that a sheet acts on. */
export function VideoCard({ video }: { video: VideoSummary }): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <VideoOverview video={video} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.sm } });
