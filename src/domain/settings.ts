export const RESOLUTIONS = ["720p", "1080p", "2160p"] as const;
export const SKIP_STEPS_SEC = [5, 10, 15] as const;
export const THEME_PREFERENCES = ["system", "light", "dark"] as const;

export type Resolution = (typeof RESOLUTIONS)[number];
export type SkipStepSec = (typeof SKIP_STEPS_SEC)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export type Settings = {
  wakeEnabled: boolean;
  sensitivity: number;
  micGain: number;
  noteWindowSec: number;
  resolution: Resolution;
  gridOn: boolean;
  torchBlinkEnabled: boolean;
  leadInEnabled: boolean;
  leadInSec: number;
  skipSec: SkipStepSec;
  volume: number;
  theme: ThemePreference;
};

export const SETTING_RANGES = {
  sensitivity: { minimum: 1, maximum: 10, step: 1 },
  micGain: { minimum: 0.5, maximum: 4, step: 0.1 },
  noteWindowSec: { minimum: 3, maximum: 15, step: 1 },
  leadInSec: { minimum: 0, maximum: 10, step: 1 },
  volume: { minimum: 0, maximum: 1, step: 0.05 },
} as const;

export const DEFAULT_SETTINGS: Settings = {
  wakeEnabled: true,
  sensitivity: 5,
  micGain: 1,
  noteWindowSec: 6,
  resolution: "1080p",
  gridOn: false,
  torchBlinkEnabled: false,
  leadInEnabled: false,
  leadInSec: 3,
  skipSec: 5,
  volume: 1,
  theme: "system",
};
