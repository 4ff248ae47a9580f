import Copy01Icon from "@hugeicons/core-free-icons/Copy01Icon";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/ToastProvider";
import type { Marker } from "@/domain/marker";
import { formatNotesAsText } from "@/domain/noteText";
import { useServices } from "@/store/hooks";
import { useMarkers } from "@/store/markers/useMarkers";
import { sizes, spacing } from "@/theme";

import { useFailureToast } from "../hooks/useFailureToast";
import { MarkerList } from "./MarkerList";
import { PlayerHeader } from "./PlayerHeader";
import { UnavailableNotice, type UnavailableNoticeProps } from "./UnavailableNotice";

/** Replaces the Player when the video cannot be played. Its notes stay readable and editable. */
export function UnavailableVideo(props: UnavailableNoticeProps): ReactElement {
  const { video } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const markers = useMarkers(video.id);

  function openEditor(marker: Marker): void {
    navigation.navigate("MarkerEditor", { videoId: video.id, markerId: marker.id });
  }

  function copyNotes(): void {
    const text = formatNotesAsText(markers, (number) => t("common.markerNumber", { number }));
    sharing.copyText(text).then(
      () => showToast({ message: t("player.unavailable.copied"), tone: "success" }),
      (error: unknown) => reportFailure(error, t("player.unavailable.copyFailed")),
    );
  }

  const header = (
    <>
      <UnavailableNotice {...props} />
      {markers.length > 0 && (
        <View style={styles.listHeading}>
          <Text role="heading" variant="titleSmall">
            {t("common.markerCount", { count: markers.length })}
          </Text>
          <Button
            label={t("player.unavailable.copyNotes")}
            icon={Copy01Icon}
            variant="text"
            size="medium"
            onPress={copyNotes}
          />
        </View>
      )}
    </>
  );

  return (
    <Screen background="stage">
      <PlayerHeader video={video} />
      <View style={styles.content}>
        <MarkerList
          markers={markers}
          header={header}
          areNotesExpanded
          onPress={openEditor}
          onEdit={openEditor}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignSelf: "center", width: "100%", maxWidth: sizes.maxContentWidth },
  listHeading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
  },
});
