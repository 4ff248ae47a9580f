type ToggleProps = { "aria-selected"?: boolean; "aria-pressed"?: boolean };

/**
 * Returns the accessibility state of a toggle button. ARIA defines it as `aria-pressed`; VoiceOver
 * and TalkBack receive it as `aria-selected`. An undefined `isSelected` means a plain button.
 */
export function getToggleProps(isSelected: boolean | undefined): ToggleProps {
  return { "aria-selected": isSelected, "aria-pressed": isSelected };
}
