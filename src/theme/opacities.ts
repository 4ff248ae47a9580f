export const opacities = { disabled: 0.4, pressed: 0.8 } as const;
