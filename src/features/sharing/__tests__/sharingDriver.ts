import { openPlayer } from "@test/drivers/player";
import { pressButton } from "@test/harness/renderApp";

export async function openShareSheet(seed?: Parameters<typeof openPlayer>[0]) {
  const app = await openPlayer(seed);
  await pressButton("Share");
  return app;
}
