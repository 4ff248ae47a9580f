import type { ColorName } from "@/theme";

export type StatusTone = "info" | "success" | "warning" | "danger";
export type Tone = StatusTone | "primary";

export type ColorPair = { background: ColorName; foreground: ColorName };

export const TONE_COLORS: Record<Tone, ColorPair> = {
  primary: { background: "primaryTint", foreground: "primary" },
  info: { background: "infoTint", foreground: "infoText" },
  success: { background: "successTint", foreground: "successText" },
  warning: { background: "warningTint", foreground: "warningText" },
  danger: { background: "dangerTint", foreground: "dangerText" },
};
