import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useIsLandscape } from "@/components/ui/useIsLandscape";
import type { Marker } from "@/domain/marker";
import { useMarkers } from "@/store/markers/useMarkers";
import { sizes, spacing } from "@/theme";

import { MarkerList } from "./MarkerList";
import { PlayerHeader } from "./PlayerHeader";
import { UnavailableNotice, type UnavailableNoticeProps } from "./UnavailableNotice";

/** Replaces the Player if the video cannot be played. Its notes can be read, edited and shared. */
export function UnavailableVideo(props: UnavailableNoticeProps): ReactElement {
  const { video } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markers = useMarkers(video.id);
  const hasMarkers = markers.length > 0;
  const hasTwoColumns = useIsLandscape() && hasMarkers;

  function openEditor(marker: Marker): void {
    navigation.navigate("MarkerEditor", { videoId: video.id, markerId: marker.id });
  }

  const notice = <UnavailableNotice {...props} />;
  const listHeader = (
    <>
      {!hasTwoColumns && notice}
      {hasMarkers && (
        <Text role="heading" variant="titleSmall" style={styles.listHeading}>
          {t("common.markerCount", { count: markers.length })}
        </Text>
      )}
    </>
  );

  return (
    <Screen background="stage" edges={["top", "left", "right"]}>
      <PlayerHeader video={video} />
      <View style={styles.columns}>
        {hasTwoColumns && <ScrollView style={styles.column}>{notice}</ScrollView>}
        <View style={styles.column}>
          <MarkerList
            markers={markers}
            header={listHeader}
            areNotesExpanded
            onPress={openEditor}
            onEdit={openEditor}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", justifyContent: "center" },
  column: { flex: 1, maxWidth: sizes.maxContentWidth },
  listHeading: { marginTop: spacing.md, marginBottom: spacing.xs, marginHorizontal: spacing.xl },
});
