import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useMarkerDeletedToast } from "@/components/media/useMarkerDeletedToast";
import { useFailureToast } from "@/components/ui/useFailureToast";
import type { NumberedMarker } from "@/domain/marker";
import { createDoubleTapDetector } from "@/lib/doubleTap";
import { useAppDispatch } from "@/store/hooks";
import { deleteMarker, restoreMarker } from "@/store/markers/markerThunks";
import { spacing } from "@/theme";

import { useScrollToMarker } from "../hooks/useScrollToMarker";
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
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const showDeletedToast = useMarkerDeletedToast();
  const reportFailure = useFailureToast("deleteMarker");
  const [detectDoubleTap] = useState(createDoubleTapDetector);

  const { listRef, onLoad, stopAutoScroll } = useScrollToMarker(markers, currentMarkerId);

  async function deleteWithUndo(marker: NumberedMarker): Promise<void> {
    // The next row's Delete button moves under the finger, and Undo restores only one marker.
    if (detectDoubleTap()) return;

    await dispatch(deleteMarker(marker));
    showDeletedToast(marker.number, () => dispatch(restoreMarker(marker)));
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
      onScrollBeginDrag={stopAutoScroll}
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
