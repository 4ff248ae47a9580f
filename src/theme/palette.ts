import type { DrawingColor } from "@/domain/drawing";

/** Colors of controls on or around video. They are the same in both schemes. */
export const stageColors = {
  stage: "#0b0d14",
  dock: "#141419",
  stageSolid: "#0f172a",
  stagePill: "#0f172ab8",
  stagePanel: "#0f172ae0",
  stageBorder: "#ffffff29",
  stageTrack: "#ffffff3d",
  stageGrid: "#ffffff73",
  stageShade: "#00000073",
  loopRange: "#6b8cff",
  drawingOutline: "#0f172a59",
  onStage: "#ffffff",
  onStageMuted: "#d4d4d8",
  record: "#dc2626",
  recordDot: "#ef4444",
  listening: "#34d399",
};

/** Yellow identifies markers only. It has too little contrast for text on a light surface. */
const markerColors = {
  marker: "#fde047",
  markerHalo: "#fde04752",
  onMarker: "#0a0a0a",
};

export const drawingColors: Record<DrawingColor, string> = {
  red: "#ff3b30",
  orange: "#ff9800",
  yellow: "#ffeb3b",
  green: "#4caf50",
  blue: "#2196f3",
  white: "#ffffff",
};

export const logoColors = {
  gradientStart: "#1a2fa8",
  gradientEnd: "#000080",
  track: "#8ba4ff",
  progress: "#ffffff",
  pin: markerColors.marker,
};

export const lightColors = {
  ...stageColors,
  ...markerColors,

  screen: "#f6f7fb",
  card: "#ffffff",
  surfaceMuted: "#f4f4f5",
  tabBar: "#eef6fc",
  recordCard: "#000080",
  inverse: "#1a1a2e",
  scrim: "#0f172a52",
  controlFill: "#0f172a12",
  track: "#dcdee4",
  skeleton: "#e5e7eb",

  text: "#1a1a2e",
  heading: "#0f2b5b",
  textSecondary: "#374151",
  textMuted: "#5c6370",
  onInverse: "#ffffff",
  inversePrimary: "#8ba4ff",
  onRecordCard: "#ffffff",
  onRecordCardMuted: "#d7defc",

  primary: "#000080",
  primaryTint: "#e3e8ff",
  primarySoft: "#8ba4ff",
  onPrimary: "#ffffff",
  accent: "#1976d2",
  controlMuted: "#8e939e",
  switchThumb: "#ffffff",

  cardBorder: "#c5ddf0",
  divider: "#e5e7eb",
  inputBorder: "#71717a",

  success: "#16a34a",
  successTint: "#dcfce7",
  successText: "#065f46",
  warningTint: "#fef3c7",
  warningText: "#92400e",
  danger: "#dc2626",
  dangerTint: "#fee2e2",
  dangerText: "#991b1b",
  infoTint: "#e3f2fd",
  infoText: "#1e3a8a",
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;
export type ColorScheme = "light" | "dark";

export const darkColors: ThemeColors = {
  ...stageColors,
  ...markerColors,

  screen: "#141419",
  card: "#1e1e24",
  surfaceMuted: "#18181e",
  tabBar: "#101015",
  recordCard: "#1a2a6c",
  inverse: "#f4f4f5",
  scrim: "#00000094",
  controlFill: "#ffffff1f",
  track: "#3a3a43",
  skeleton: "#2e2e36",

  text: "#f4f4f5",
  heading: "#e8eefc",
  textSecondary: "#d4d4d8",
  textMuted: "#a8b0bc",
  onInverse: "#111827",
  inversePrimary: "#000080",
  onRecordCard: "#ffffff",
  onRecordCardMuted: "#d7defc",

  primary: "#8ba4ff",
  primaryTint: "#1a2744",
  primarySoft: "#8ba4ff",
  onPrimary: "#111827",
  accent: "#60a5fa",
  controlMuted: "#6b7280",
  switchThumb: "#ffffff",

  cardBorder: "#2e2e36",
  divider: "#2e2e36",
  inputBorder: "#6b7280",

  success: "#34d399",
  successTint: "#052e16",
  successText: "#86efac",
  warningTint: "#422006",
  warningText: "#fcd34d",
  danger: "#f87171",
  dangerTint: "#450a0a",
  dangerText: "#fca5a5",
  infoTint: "#172554",
  infoText: "#93c5fd",
};

export const colorsByScheme: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};
