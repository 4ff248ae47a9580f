import { useState } from "react";
import { type SharedValue, useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/** Returns `zoomFactor` as state, so that a pinch renders only the components that show it. */
export function useZoomFactor(zoomFactor: SharedValue<number>, fractionDigitCount: number): number {
  const [roundedFactor, setRoundedFactor] = useState(1);
  useAnimatedReaction(
    () => Number(zoomFactor.get().toFixed(fractionDigitCount)),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setRoundedFactor, current);
    },
  );
  return roundedFactor;
}
