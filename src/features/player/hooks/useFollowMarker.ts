import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useRef } from "react";

import type { NumberedMarker } from "@/domain/marker";

type FollowMarker = {
  listRef: RefObject<FlashListRef<NumberedMarker> | null>;
  onLoad: () => void;
  stopFollowing: () => void;
};

/** Keeps the row of `markerId` in view, from the list's first layout until `stopFollowing`. */
export function useFollowMarker(
  markers: readonly NumberedMarker[],
  markerId: string | undefined,
): FollowMarker {
  const listRef = useRef<FlashListRef<NumberedMarker>>(null);
  const isFollowingRef = useRef(false);

  function revealMarker(isAnimated: boolean): void {
    const list = listRef.current;
    const index = markers.findIndex(({ id }) => id === markerId);
    if (!list || index === -1 || !isFollowingRef.current) return;

    // The first and last visible rows can be cut off.
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index > startIndex && index < endIndex) return;
    void list.scrollToIndex({ index, viewPosition: 0.5, animated: isAnimated });
  }

  const handleMarkerChange = useEffectEvent(() => revealMarker(true));
  useEffect(() => {
    handleMarkerChange();
  }, [markerId]);

  function startFollowing(): void {
    isFollowingRef.current = true;
    revealMarker(false);
  }

  function stopFollowing(): void {
    isFollowingRef.current = false;
  }

  return { listRef, onLoad: startFollowing, stopFollowing };
}
