import { openPlayer } from "@test/openPlayer";
import { pressButton } from "@test/renderApp";

export async function openShareSheet(seed?: Parameters<typeof openPlayer>[0]) {
  const app = await openPlayer(seed);
  await pressButton("Share");
  return app;
}
