import { type ReactElement, useState } from "react";

import { useAppSelector, useAppStore } from "@/store/hooks";
import { selectMarker } from "@/store/markers/markersSlice";
import { selectVideo } from "@/store/videos/videosSlice";

import { MarkerEditorSheet } from "../components/MarkerEditorSheet";

export function MarkerEditorScreen({
  navigation,
  route,
}: ReactNavigation.ScreenProps<"MarkerEditor">): ReactElement | null {
  const store = useAppStore();
  const video = useAppSelector((state) => selectVideo(state, route.params.videoId));
  // A snapshot, so that the sheet keeps its content while it closes after Save or Delete.
  const [marker] = useState(() => selectMarker(store.getState(), route.params));

  if (!video || !marker) return null;
  return <MarkerEditorSheet video={video} marker={marker} onClosed={() => navigation.goBack()} />;
}
