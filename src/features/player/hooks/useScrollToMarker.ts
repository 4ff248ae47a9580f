import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useRef } from "react";

import type { NumberedMarker } from "@/domain/marker";

type MarkerScroll = {
  listRef: RefObject<FlashListRef<NumberedMarker> | null>;
  onLoad: () => void;
  stopAutoScroll: () => void;
};

/** Keeps the row of `markerId` in view, from the list's first layout until `stopAutoScroll`. */
export function useScrollToMarker(
  markers: readonly NumberedMarker[],
  markerId: string | undefined,
): MarkerScroll {
  const listRef = useRef<FlashListRef<NumberedMarker>>(null);
  const isAutoScrollingRef = useRef(false);

  function scrollToMarker(isAnimated: boolean): void {
    const list = listRef.current;
    const index = markers.findIndex(({ id }) => id === markerId);
    if (!list || index === -1 || !isAutoScrollingRef.current) return;

    // The first and last visible rows can be cut off.
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index > startIndex && index < endIndex) return;
    void list.scrollToIndex({ index, viewPosition: 0.5, animated: isAnimated });
  }

  const handleMarkerChange = useEffectEvent(() => scrollToMarker(true));
  useEffect(() => {
    handleMarkerChange();
  }, [markerId]);

  function startAutoScroll(): void {
    isAutoScrollingRef.current = true;
    scrollToMarker(false);
  }

  function stopAutoScroll(): void {
    isAutoScrollingRef.current = false;
  }

  return { listRef, onLoad: startAutoScroll, stopAutoScroll };
}
