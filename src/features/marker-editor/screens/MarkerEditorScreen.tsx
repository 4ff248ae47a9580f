import { type ReactElement, useState } from "react";

import { CloseRoute } from "@/components/ui/CloseRoute";
import { useAppSelector, useAppStore } from "@/store/hooks";
import { selectMarker } from "@/store/markers/markersSlice";
import { selectVideo } from "@/store/videos/videosSlice";

import { MarkerEditorSheet } from "../components/MarkerEditorSheet";

export function MarkerEditorScreen({
  navigation,
  route,
}: ReactNavigation.ScreenProps<"MarkerEditor">): ReactElement {
  const store = useAppStore();
  const video = useAppSelector((state) => selectVideo(state, route.params.videoId));
  // A snapshot, so that the sheet keeps its content while it closes after Save or Delete.
  const [marker] = useState(() => selectMarker(store.getState(), route.params));
  // Adding a student can change the stored tags while the editor is open.
  const storedStudentIds = useAppSelector((state) => selectMarker(state, route.params)?.studentIds);

  if (!video || !marker) return <CloseRoute />;
  return (
    <MarkerEditorSheet
      video={video}
      marker={{ ...marker, studentIds: storedStudentIds ?? marker.studentIds }}
      onClosed={() => navigation.goBack()}
    />
  );
}
