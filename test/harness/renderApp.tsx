import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import { App } from "@/app/App";
import { createFakeServices, type FakeServices } from "@test/fakes/fakeServices";

import { type LaunchOptions, seedLibrary } from "./seed";

const SHEET_CLOSE_DURATION_MS = 400;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(0);
}

/** Presses a button that closes its sheet, and waits until the sheet's action has run. */
export async function pressSheetButton(name: string | RegExp) {
  await pressButton(name);
  await advanceTime(SHEET_CLOSE_DURATION_MS);
}

async function launchApp(services: FakeServices) {
  services.device.isSplashScreenVisible = true;
  await render(<App services={services} />);
  await waitFor(() => expect(services.device.isSplashScreenVisible).toBe(false));
  await advanceTime(0);
}

/** Renders the whole app over fake services, with fake timers. */
export async function renderApp(options: LaunchOptions = {}) {
  const services = options.services ?? (await createFakeServices());
  const { database, videos } = await seedLibrary(services, options);
  jest.useFakeTimers({ now: Date.now() });
  await launchApp(services);

  async function relaunchApp() {
    await screen.unmount();
    await launchApp(services);
  }

  return { services, database, videos, relaunchApp };
}
