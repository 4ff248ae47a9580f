import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { AccessibilityInfo } from "react-native";

import { useHaptics } from "./HapticsProvider";
import type { LabeledAction } from "./labeledAction";

export type ToastTone = "neutral" | "success" | "error" | "marker";

type ToastOptions = { message: string; tone?: ToastTone; action?: LabeledAction };
type ShowToast = (options: ToastOptions) => void;

export type ActiveToast = ToastOptions & { id: number; dismiss: () => void };

const TOAST_DURATION_MS = 2800;
const ACTION_TOAST_DURATION_MS = 5000;

// Separate contexts, so that a screen that only shows toasts does not render for each of them.
const ShowToastContext = createContext<ShowToast | null>(null);
const ActiveToastContext = createContext<ActiveToast | null>(null);

/** Holds the current toast above the navigator, so that it outlives the route that showed it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const playHaptic = useHaptics();
  const [toast, setToast] = useState<ActiveToast | null>(null);

  const showToast = useCallback<ShowToast>(
    (options) => {
      setToast((previous) => ({
        ...options,
        id: (previous?.id ?? 0) + 1,
        dismiss: () => setToast(null),
      }));
      AccessibilityInfo.announceForAccessibility(options.message);
      if (options.tone === "success" || options.tone === "error") playHaptic(options.tone);
    },
    [playHaptic],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(toast.dismiss, durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ActiveToastContext value={toast}>{children}</ActiveToastContext>
    </ShowToastContext>
  );
}

/** Returns a function that replaces the current toast. */
export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}

export function useActiveToast(): ActiveToast | null {
  return use(ActiveToastContext);
}
