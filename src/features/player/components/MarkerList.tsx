import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import type { NumberedMarker } from "@/domain/marker";
import { useAppDispatch } from "@/store/hooks";
import { deleteMarker, restoreMarker } from "@/store/markers/markerThunks";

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
  const showToast = useToast();
  const reportFailure = useFailureToast();

  const { listRef, onLoad, stopFollowing } = useFollowMarker(markers, currentMarkerId);

  async function deleteWithUndo(marker: NumberedMarker): Promise<void> {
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
