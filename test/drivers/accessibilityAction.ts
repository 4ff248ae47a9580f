import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "@test/harness/renderApp";

/** Sends a screen reader action to the adjustable element named `name`. */
export async function performAccessibilityAction(name: string, actionName: string) {
  await fireEvent(screen.getByRole("adjustable", { name }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await advanceTime(0);
}
