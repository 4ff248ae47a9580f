/** Values for the `boxShadow` style property. */
export const shadows = {
  sm: "0 1px 4px rgba(15, 23, 42, 0.08)",
  md: "0 4px 8px rgba(15, 23, 42, 0.12)",
  lg: "0 6px 16px rgba(15, 23, 42, 0.18)",
} as const;
