import { useEffect, useEffectEvent } from "react";

import type { LifecycleState } from "@/services/device";

import { useServices } from "./hooks";

/** Calls `listener` each time the app enters `targetState`. */
export function useLifecycleListener(targetState: LifecycleState, listener: () => void): void {
  const { device } = useServices();
  const handleStateChange = useEffectEvent((state: LifecycleState) => {
    if (state === targetState) listener();
  });

  useEffect(() => device.subscribeToLifecycle((state) => handleStateChange(state)), [device]);
}
