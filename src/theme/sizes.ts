/** `header` and `tabBar` exclude the safe area. */
export const sizes = {
  touchTarget: 44,
  control: 52,
  header: 52,
  tabBar: 56,
  maxContentWidth: 560,
} as const;
