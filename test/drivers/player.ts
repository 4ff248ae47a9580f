import { screen } from "@testing-library/react-native";

import type { Marker } from "@/domain/marker";
import { advanceTime, pressButton, renderApp } from "@test/harness/renderApp";
import type { LaunchOptions, VideoSeed } from "@test/harness/seed";
import { configureVideoMock } from "@test/mocks/expoVideo";

export const PLAYER_VIDEO_ID = "video";

const DEFAULT_MARKERS: Partial<Marker>[] = [
  { timeMs: 10_000, note: "left arm late" },
  { timeMs: 20_000, note: "knees soft" },
  { timeMs: 30_000, note: "spot the corner" },
];

type PlayerSeed = Omit<LaunchOptions, "videos"> & { video?: VideoSeed };

/** Opens the only video from the Library, and waits until its screen has loaded. */
export async function openVideoFromLibrary() {
  await pressButton(/^Tuesday jazz/);
  await screen.findByRole("heading", { name: "Tuesday jazz" });
  await advanceTime(0);
}

/** Renders the app and opens a video, by default 60 s long with markers at 10, 20 and 30 s. */
export async function openPlayer({ video, ...seed }: PlayerSeed = {}) {
  const videoSeed = { id: PLAYER_VIDEO_ID, durationMs: 60_000, markers: DEFAULT_MARKERS, ...video };
  configureVideoMock({ durationMs: videoSeed.durationMs });
  const app = await renderApp({ ...seed, videos: [videoSeed] });
  await openVideoFromLibrary();
  return app;
}
