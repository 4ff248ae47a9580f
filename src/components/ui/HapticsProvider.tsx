import { createContext, use, type ReactElement, type ReactNode } from "react";

import type { HapticEffect } from "@/services/device";

type PlayHaptic = (effect: HapticEffect) => void;
type HapticsProviderProps = { playHaptic: PlayHaptic; children: ReactNode };

const HapticsContext = createContext<PlayHaptic>(() => undefined);

export function HapticsProvider({ playHaptic, children }: HapticsProviderProps): ReactElement {
  return <HapticsContext value={playHaptic}>{children}</HapticsContext>;
}

/** Returns the provider's `playHaptic`, or a no-op outside a provider. */
export function useHaptics(): PlayHaptic {
  return use(HapticsContext);
}
