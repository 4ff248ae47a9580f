import "@test/mocks/device/registerMocks";

import { OVERLAY_FONT_FAMILY } from "@/services/graphics";
import { disk } from "@test/mocks/device/disk";
import { mockSkia } from "@test/mocks/device/skia";

import { createGraphicsLoader } from "../graphics";

// The real package throws on import without its native module, so these tests also fail if the
// adapter imports it at start-up.
beforeAll(mockSkia);

it("registers the overlay font", async () => {
  const { fontProvider } = await createGraphicsLoader()();

  expect(fontProvider.getFamilyName(0)).toBe(OVERLAY_FONT_FAMILY);
});

it("initializes once", async () => {
  const loadGraphics = createGraphicsLoader();

  expect(await loadGraphics()).toBe(await loadGraphics());
});

it("retries after a failure", async () => {
  const loadGraphics = createGraphicsLoader();
  disk.freeBytes = 0;
  await expect(loadGraphics()).rejects.toThrow("space");

  disk.freeBytes = 1e9;
  const { fontProvider } = await loadGraphics();

  expect(fontProvider.countFamilies()).toBe(1);
});
