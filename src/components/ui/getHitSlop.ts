import { sizes } from "@/theme";

/** Returns the `hitSlop` that extends a control of `controlSize` points to a full touch target. */
export function getHitSlop(controlSize: number): number {
  return Math.max(0, (sizes.touchTarget - controlSize) / 2);
}
