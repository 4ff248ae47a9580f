import { useEffect } from "react";
import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useHaptics } from "@/components/ui/HapticsProvider";
import { convertXToTimeMs, findTappedMarker, type TimelineScale } from "@/domain/timeline";

import { TRACK_INSET } from "../timelineMetrics";
import { useReview } from "./useReview";

const MIN_SCRUB_DISTANCE = 6;

type TimelineGesture = {
  gesture: ComposedGesture;
  /** The time under the finger, updated on the UI thread; null outside a drag. */
  scrubTimeMs: SharedValue<number | null>;
};

/** A drag scrubs. A tap plays the nearest tick, or seeks if no tick is near. */
export function useTimelineGesture(scale: TimelineScale): TimelineGesture {
  const { playback, filter, playMarker } = useReview();
  const { scrubTo, finishScrubbing } = playback;
  const playHaptic = useHaptics();
  const scrubTimeMs = useSharedValue<number | null>(null);

  // A rotation unmounts the timeline, and a drag in progress then never deactivates.
  useEffect(
    () => () => {
      const { isScrubbing, positionMs } = playback.getState();
      if (isScrubbing) playback.finishScrubbing(positionMs);
    },
    [playback],
  );

  const pan = usePanGesture({
    testID: "timeline-pan",
    minDistance: MIN_SCRUB_DISTANCE,
    onUpdate: ({ x }) => {
      const timeMs = convertXToTimeMs(x - TRACK_INSET, scale);
      scrubTimeMs.set(timeMs);
      scheduleOnRN(scrubTo, timeMs);
    },
    onDeactivate: ({ x }) => {
      scheduleOnRN(finishScrubbing, convertXToTimeMs(x - TRACK_INSET, scale));
      scrubTimeMs.set(null);
    },
  });

  function handleTap(trackX: number): void {
    const marker = findTappedMarker(filter.markers, trackX, scale);
    if (marker) {
      playHaptic("selection");
      playMarker(marker);
    } else {
      playback.seekTo(convertXToTimeMs(trackX, scale));
    }
  }

  const tap = useTapGesture({
    testID: "timeline-tap",
    onActivate: ({ x }) => {
      scheduleOnRN(handleTap, x - TRACK_INSET);
    },
  });

  return { gesture: useCompetingGestures(pan, tap), scrubTimeMs };
}
