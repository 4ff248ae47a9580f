// Reanimated skips timings and springs when the system's reduced-motion setting is on.

export const durations = { fastMs: 120, normalMs: 200, slowMs: 320 } as const;

export const springs = {
  press: { damping: 18, stiffness: 420, mass: 0.4 },
  sheet: { damping: 22, stiffness: 260, mass: 0.8, overshootClamping: true },
} as const;

export const PRESSED_SCALE = 0.97;
