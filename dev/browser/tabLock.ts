import { hostWindow } from "./hostWindow";

const LOCK_NAME = "floornote-preview";

/**
 * expo-sqlite's web build locks its storage to one tab. Resolves when this tab is that one: the
 * tab that holds the lock navigates to a notice, which releases it.
 */
export function acquireTabLock(): Promise<void> {
  const channel = new BroadcastChannel(LOCK_NAME);
  channel.postMessage("release");
  channel.onmessage = () => {
    hostWindow.location.replace(`/inactive.html${location.search}`);
  };

  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // The lock is held until this promise settles or the page unloads.
      return new Promise(() => undefined);
    });
  });
}
