import type { ReactElement } from "react";

import { CloseRoute } from "@/components/ui/CloseRoute";
import { useAppSelector } from "@/store/hooks";
import { selectMarker } from "@/store/markers/markersSlice";
import { selectVideo } from "@/store/videos/videosSlice";

import { DrawingEditor } from "../components/DrawingEditor";

export function DrawingScreen({ route }: ReactNavigation.ScreenProps<"Drawing">): ReactElement {
  const video = useAppSelector((state) => selectVideo(state, route.params.videoId));
  const marker = useAppSelector((state) => selectMarker(state, route.params));

  if (!video || !marker) return <CloseRoute />;
  return <DrawingEditor video={video} marker={marker} />;
}
