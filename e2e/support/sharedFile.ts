import type { Page } from "@playwright/test";

export type SharedFile = { name: string; bytes: Uint8Array<ArrayBuffer> };

/** Waits until the app has shared a file. */
export function readSharedFile(page: Page): Promise<SharedFile> {
  return page.evaluate(async () => {
    const file = await window.simulator.getLastSharedFile();
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  });
}

export async function openSharedFile(page: Page, file: SharedFile) {
  await page.evaluate(
    ({ name, bytes }) => window.simulator.openFile(new File([bytes], name)),
    file,
  );
}
