import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { useFailureToast } from "@/components/ui/useFailureToast";
import type { NumberedMarker } from "@/domain/marker";
import { findCurrentMarker, isPositionAtMarker } from "@/domain/markerNavigation";
import { useAppDispatch } from "@/store/hooks";
import { type AddedMarker, addMarker } from "@/store/markers/markerThunks";

import type { PlaybackController } from "../playback/playbackController";
import type { StudentFilter } from "./useStudentFilter";

export type MarkerActions = {
  /** Pauses, opens the editor, and resumes playback when it closes. */
  editMarker: (marker: NumberedMarker) => void;
  addMarkerAtPosition: () => void;
  drawAtPosition: () => void;
};

type MarkerActionOptions = {
  videoId: string;
  playback: PlaybackController;
  filter: StudentFilter;
  jumpToMarkerFrame: (marker: NumberedMarker) => void;
};

export function useMarkerActions({
  videoId,
  playback,
  filter,
  jumpToMarkerFrame,
}: MarkerActionOptions): MarkerActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const reportFailure = useFailureToast("addMarker");
  const shouldResumeRef = useRef(false);
  const isAddingRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener("focus", () => {
        if (shouldResumeRef.current) playback.play();
        shouldResumeRef.current = false;
      }),
    [navigation, playback],
  );

  /** Returns whether the video was playing. */
  function pausePlayback(): boolean {
    const wasPlaying = playback.getState().status === "playing";
    playback.pause();
    return wasPlaying;
  }

  function openEditor(marker: NumberedMarker, shouldResume: boolean): void {
    shouldResumeRef.current = shouldResumeRef.current || shouldResume;
    navigation.navigate("MarkerEditor", { videoId, markerId: marker.id });
  }

  async function findOrAddMarker(): Promise<AddedMarker> {
    const state = playback.getState();
    const marker = findCurrentMarker(filter.markers, state);
    if (marker && isPositionAtMarker(state.positionMs, marker)) return { marker, isMerged: true };
    return dispatch(addMarker({ videoId, timeMs: state.positionMs, source: "playback" }));
  }

  /** Passes the marker at the position to `openMarker`, adding one if there is none. */
  async function openMarkerAtPosition(openMarker: (added: AddedMarker) => void): Promise<void> {
    if (isAddingRef.current || !navigation.isFocused()) return;
    isAddingRef.current = true;
    try {
      const added = await findOrAddMarker();
      // The filter would hide the marker that the user is about to work on.
      if (filter.student && !added.marker.studentIds.includes(filter.student.id)) {
        filter.selectStudent(null);
      }
      if (navigation.isFocused()) openMarker(added);
    } catch (error) {
      reportFailure(error);
    }
    isAddingRef.current = false;
  }

  function addMarkerAtPosition(): void {
    const wasPlaying = pausePlayback();
    void openMarkerAtPosition(({ marker, isMerged }) => {
      if (isMerged) {
        showToast({ message: t("player.markerExists", { number: marker.number }), tone: "marker" });
      }
      jumpToMarkerFrame(marker);
      openEditor(marker, wasPlaying);
    });
  }

  function drawAtPosition(): void {
    playback.pause();
    void openMarkerAtPosition(({ marker }) => {
      jumpToMarkerFrame(marker);
      navigation.navigate("Drawing", { videoId, markerId: marker.id });
    });
  }

  return {
    editMarker: (marker) => openEditor(marker, pausePlayback()),
    addMarkerAtPosition,
    drawAtPosition,
  };
}
