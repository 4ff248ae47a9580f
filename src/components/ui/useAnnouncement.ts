import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Announces a non-null `text` to the screen reader on mount and whenever it changes. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
