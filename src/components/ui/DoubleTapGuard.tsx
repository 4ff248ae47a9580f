import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DOUBLE_TAP_MS } from "@/lib/doubleTap";

/**
 * Blocks touches to its earlier siblings for `DOUBLE_TAP_MS` after it mounts, so that the second
 * half of a double tap does not press a button that has just appeared under the finger.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isActive) return null;
  return <View collapsable={false} testID="double-tap-guard" style={StyleSheet.absoluteFill} />;
}
