import Location01Icon from "@hugeicons/core-free-icons/Location01Icon";
import LocationAdd01Icon from "@hugeicons/core-free-icons/LocationAdd01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MarkerFilterChips } from "@/components/media/MarkerFilterChips";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Sheet } from "@/components/ui/Sheet";
import { SheetCloseButton } from "@/components/ui/SheetCloseButton";
import { useSheet } from "@/components/ui/useSheet";
import type { NumberedMarker } from "@/domain/marker";
import { findCurrentMarker } from "@/domain/markerNavigation";
import { sizes, spacing } from "@/theme";

import { usePlaybackSelector, useReview } from "../hooks/useReview";
import { formatMarkerCount } from "../markerText";
import { MarkerList } from "./MarkerList";
import { PlayButton } from "./PlayButton";

type MarkerListSheetProps = {
  height: number;
  /** If true, a jump closes the sheet; otherwise it stays open under the playing video. */
  isCoveringVideo: boolean;
  onClosed: () => void;
};

export function MarkerListSheet({
  height,
  isCoveringVideo,
  onClosed,
}: MarkerListSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const { allMarkers, filter, playMarker, editMarker, addMarkerAtPosition } = useReview();
  const currentMarkerId = usePlaybackSelector(
    (state) => findCurrentMarker(filter.markers, state)?.id,
  );

  function handleRowPress(marker: NumberedMarker): void {
    if (isCoveringVideo) sheet.closeThen(() => playMarker(marker));
    else playMarker(marker);
  }

  return (
    <Sheet
      controller={sheet}
      title={formatMarkerCount(filter.markers.length, allMarkers.length, t)}
      height={height}
      isScrimTransparent={!isCoveringVideo}
      headerAction={
        <View style={styles.headerActions}>
          <PlayButton size={sizes.smallControl} />
          <SheetCloseButton onPress={sheet.close} />
        </View>
      }
    >
      <MarkerFilterChips
        markers={allMarkers}
        students={filter.students}
        selectedStudentId={filter.student?.id ?? null}
        style={styles.chips}
        onSelect={filter.selectStudent}
      />
      {allMarkers.length > 0 ? (
        <MarkerList
          key={filter.student?.id}
          markers={filter.markers}
          currentMarkerId={currentMarkerId}
          onPress={handleRowPress}
          onEdit={editMarker}
        />
      ) : (
        <EmptyState
          icon={Location01Icon}
          title={t("player.list.emptyTitle")}
          message={t("player.list.emptyMessage")}
        >
          <Button
            label={t("common.addMarker")}
            icon={LocationAdd01Icon}
            variant="marker"
            onPress={() => sheet.closeThen(addMarkerAtPosition)}
          />
        </EmptyState>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: "row", gap: spacing.md },
  chips: { marginBottom: spacing.sm },
});
