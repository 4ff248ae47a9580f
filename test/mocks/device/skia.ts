import { loadTestGraphics } from "@test/fakes/graphics";

/** Backs later imports of the Skia package with its WebAssembly build. */
export async function mockSkia(): Promise<void> {
  const { skia } = await loadTestGraphics();
  jest.doMock("@shopify/react-native-skia", () => ({ Skia: skia }));
}
