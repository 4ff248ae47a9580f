import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useToast } from "@/components/ui/ToastProvider";
import type { NumberedMarker } from "@/domain/marker";
import { createDoubleTapDetector } from "@/lib/doubleTap";
import { useAppDispatch } from "@/store/hooks";
import { deleteMarker, restoreMarker } from "@/store/markers/markerThunks";
import { spacing } from "@/theme";

import { useFailureToast } from "../hooks/useFailureToast";
import { useFollowMarker } from "../hooks/useFollowMarker";
import { MarkerRow } from "./MarkerRow";

type MarkerListProps = {
  markers: readonly NumberedMarker[];
  /** The marker to highlight and keep in view. */
  currentMarkerId?: string;
  header?: ReactElement;
  /** Shows each note in full rather than its first lines. */
  areNotesExpanded?: boolean;
  onPress: (marker: NumberedMarker) => void;
  onEdit: (marker: NumberedMarker) => void;
};

export function MarkerList({
  markers,
  currentMarkerId,
  header,
  areNotesExpanded = false,
  onPress,
  onEdit,
}: MarkerListProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const [detectDoubleTap] = useState(createDoubleTapDetector);

  const { listRef, onLoad, stopFollowing } = useFollowMarker(markers, currentMarkerId);

  async function deleteWithUndo(marker: NumberedMarker): Promise<void> {
    // The next row's Delete button moves under the finger, and Undo restores only one marker.
    if (detectDoubleTap()) return;

    await dispatch(deleteMarker(marker));
    showToast({
      message: t("markerEditor.deleted", { number: marker.number }),
      action: {
        label: t("common.undo"),
        onPress: () => void dispatch(restoreMarker(marker)).catch(reportFailure),
      },
    });
  }

  return (
    <FlashList
      ref={listRef}
      testID="marker-list"
      data={markers}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingBottom: Math.max(insets.bottom, spacing.lg) }}
      indicatorStyle="white"
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={onLoad}
      onScrollBeginDrag={stopFollowing}
      renderItem={({ item: marker }) => (
        <MarkerRow
          marker={marker}
          isCurrent={marker.id === currentMarkerId}
          isNoteExpanded={areNotesExpanded}
          onPress={() => onPress(marker)}
          onEdit={() => onEdit(marker)}
          onDelete={() => void deleteWithUndo(marker).catch(reportFailure)}
        />
      )}
    />
  );
}
