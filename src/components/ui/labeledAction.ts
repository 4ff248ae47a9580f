/** A button that a banner, toast or confirmation renders for its caller. */
export type LabeledAction = { label: string; onPress: () => void };
