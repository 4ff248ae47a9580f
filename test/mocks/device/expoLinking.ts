import { createEmitter } from "@/lib/emitter";

import { createMockState } from "./mockSupport";

export const linking = createMockState(() => ({
  latestUrl: null as string | null,
  urlEvents: createEmitter<{ url: string }>(),
  areSettingsOpen: false,
}));

/** Before the app subscribes, this is the URL that launched it. */
export function deliverUrl(url: string): void {
  linking.latestUrl = url;
  linking.urlEvents.emit({ url });
}

export function getLinkingURL(): string | null {
  return linking.latestUrl;
}

export function clearInitialURL(): void {
  linking.latestUrl = null;
}

export function addEventListener(
  _type: "url",
  listener: (event: { url: string }) => void,
): { remove: () => void } {
  return { remove: linking.urlEvents.subscribe(listener) };
}

export async function openSettings(): Promise<void> {
  linking.areSettingsOpen = true;
}
