import type { ReactElement } from "react";

import { CloseRoute } from "@/components/ui/CloseRoute";
import { useAppSelector } from "@/store/hooks";
import { selectMarker } from "@/store/markers/markersSlice";
import { selectVideo } from "@/store/videos/videosSlice";

import { HighlightSheet } from "../components/HighlightSheet";

/** Offers the highlight of one marker. */
export function HighlightsScreen({
  navigation,
  route,
}: ReactNavigation.ScreenProps<"Highlights">): ReactElement {
  const video = useAppSelector((state) => selectVideo(state, route.params.videoId));
  const marker = useAppSelector((state) => selectMarker(state, route.params));
  if (!video || !marker) return <CloseRoute />;

  return (
    <HighlightSheet
      video={video}
      marker={marker}
      onExport={(request) => navigation.navigate("Export", { request })}
      onClosed={() => navigation.goBack()}
    />
  );
}
