import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";

import { VideoThumbnail } from "@/components/media/VideoThumbnail";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { buildExcerpt, getSearchTerms } from "@/domain/search";
import { formatTimecode } from "@/domain/timecode";
import { useServices } from "@/store/hooks";
import { getThumbnailUri } from "@/store/videos/videoUris";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";

import type { MatchFields, NoteMatchFields, VideoMatchFields } from "../libraryRows";
import { HighlightedText } from "./HighlightedText";

const LEADING_COLUMN_WIDTH = 68;

type CardRowProps = {
  match: MatchFields;
  markerId?: string;
  label: string;
  children: ReactNode;
};

/** One row of a video's card. The card is split into rows so that the list can recycle them. */
function CardRow({ match, markerId, label, children }: CardRowProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const { video, filter, isLast } = match;

  function openPlayer(): void {
    if (!navigation.isFocused()) return;
    const studentId = filter.type === "student" ? filter.studentId : undefined;
    Keyboard.dismiss();
    navigation.navigate("Player", { videoId: video.id, markerId, studentId });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={openPlayer}
      style={({ pressed }) => [
        styles.row,
        markerId === undefined && styles.firstRow,
        isLast && styles.lastRow,
        pressed && styles.pressedRow,
      ]}
    >
      {children}
    </Pressable>
  );
}

export function VideoMatchRow({ match }: { match: VideoMatchFields }): ReactElement {
  const { fileStorage } = useServices();
  const styles = useStyles();
  const { video, filter, dateText } = match;

  return (
    <CardRow match={match} label={`${video.title}, ${dateText}`}>
      <VideoThumbnail uri={getThumbnailUri(video, fileStorage)} style={styles.thumbnail} />
      <View style={styles.text}>
        <HighlightedText text={video.title} terms={getSearchTerms(filter)} variant="subtitle" />
        <Text variant="caption" color="textMuted">
          {dateText}
        </Text>
      </View>
    </CardRow>
  );
}

export function NoteMatchRow({ match }: { match: NoteMatchFields }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { marker, filter } = match;
  const terms = getSearchTerms(filter);
  const timecode = formatTimecode(marker.timeMs);
  const text =
    buildExcerpt(marker.note, terms) || t("common.markerNumber", { number: marker.number });

  return (
    <CardRow match={match} markerId={marker.id} label={`${timecode}, ${text}`}>
      <Pill label={timecode} style={styles.timecode} />
      <View style={styles.text}>
        <HighlightedText text={text} terms={terms} variant="body" numberOfLines={3} />
      </View>
    </CardRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.cardBorder,
    borderBottomColor: colors.divider,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomColor: colors.cardBorder,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
  pressedRow: { backgroundColor: colors.surfaceMuted },
  thumbnail: { width: LEADING_COLUMN_WIDTH, height: sizes.touchTarget, borderRadius: radii.sm },
  timecode: { minWidth: LEADING_COLUMN_WIDTH, alignSelf: "flex-start" },
  text: { flex: 1 },
}));
