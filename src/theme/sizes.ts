/** `header` and `tabBar` exclude the safe area. */
export const sizes = {
  touchTarget: 44,
  smallControl: 32,
  control: 52,
  header: 52,
  tabBar: 56,
  maxContentWidth: 560,
} as const;

export const iconSizes = { xs: 14, sm: 16, md: 18, lg: 20, xl: 24 } as const;
