import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, renderApp } from "@test/harness/renderApp";

export async function selectTab(name: "Library" | "Settings") {
  await fireEvent.press(screen.getByLabelText(name));
  await advanceTime(0);
}

export async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await selectTab("Settings");
  return app;
}
