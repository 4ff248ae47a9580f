import Video01Icon from "@hugeicons/core-free-icons/Video01Icon";
import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { formatDuration } from "@/domain/timecode";
import { createThemedStyles, durations, iconSizes, radii, spacing } from "@/theme";

import { Icon, type IconSource } from "../ui/Icon";
import { Text } from "../ui/Text";

type VideoThumbnailProps = {
  uri: string | null;
  durationMs?: number;
  /** Shows while `uri` is null, loading or unreadable. */
  placeholderIcon?: IconSource;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
};

export const THUMBNAIL_SIZE = { width: 116, height: 76 };

/** A centered crop of a portrait frame would cut off the dancer's head. */
const CROP_POSITION = { top: "35%", left: "50%" };

export function VideoThumbnail({
  uri,
  durationMs,
  placeholderIcon = Video01Icon,
  style,
  children,
}: VideoThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.placeholder}>
        <Icon icon={placeholderIcon} size={iconSizes.xl} color="primary" />
      </View>
      {uri !== null && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          alt=""
          contentFit="cover"
          contentPosition={CROP_POSITION}
          transition={durations.fastMs}
          style={StyleSheet.absoluteFill}
        />
      )}
      {durationMs !== undefined && (
        <View style={styles.durationBadge}>
          <Text variant="micro" color="onStage">
            {formatDuration(durationMs)}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    ...THUMBNAIL_SIZE,
    overflow: "hidden",
    borderRadius: radii.md,
    backgroundColor: colors.primaryTint,
  },
  placeholder: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  durationBadge: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.stagePanel,
  },
}));
