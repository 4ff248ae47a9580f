import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { VideoThumbnail } from "@/components/media/VideoThumbnail";
import { Text } from "@/components/ui/Text";
import type { Size } from "@/domain/videoViewport";
import type { Video } from "@/domain/video";
import { useServices } from "@/store/hooks";
import { getThumbnailUri } from "@/store/videos/videoUris";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";

type ExportPreviewProps = { video: Video; caption: string | undefined };

// The largest fractions of the window that the preview takes beside or above the status.
const SIDE_WIDTH_RATIO = 0.38;
const SIDE_HEIGHT_RATIO = 0.7;
const TOP_HEIGHT_RATIO = 0.34;

function getPreviewSize(video: Size, window: Size): Size {
  const bounds =
    window.width > window.height
      ? { width: window.width * SIDE_WIDTH_RATIO, height: window.height * SIDE_HEIGHT_RATIO }
      : {
          width: Math.min(window.width, sizes.maxContentWidth) - 2 * spacing.xl,
          height: window.height * TOP_HEIGHT_RATIO,
        };
  const scale = Math.min(bounds.width / video.width, bounds.height / video.height);
  return { width: video.width * scale, height: video.height * scale };
}

/** Illustrates the export with the video's thumbnail and a sample caption. */
export function ExportPreview({ video, caption }: ExportPreviewProps): ReactElement {
  const styles = useStyles();
  const { fileStorage } = useServices();
  const size = getPreviewSize(video, useWindowDimensions());
  const isPortrait = video.height > video.width;

  return (
    <View aria-hidden>
      <VideoThumbnail uri={getThumbnailUri(video, fileStorage)} style={[styles.frame, size]}>
        {caption !== undefined && (
          <View style={styles.caption}>
            <Text
              variant={isPortrait ? "micro" : "label"}
              color="onStage"
              align="center"
              allowFontScaling={false}
              numberOfLines={isPortrait ? 3 : 2}
            >
              {caption}
            </Text>
          </View>
        )}
      </VideoThumbnail>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignSelf: "center", alignItems: "center", padding: spacing.sm, borderRadius: radii.xl },
  caption: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.stagePanel,
  },
}));
