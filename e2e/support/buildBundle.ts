import { type FullConfig, request } from "@playwright/test";

const BUILD_TIMEOUT_MS = 600_000;

/** Requests the bundle once, so that Metro's first build does not count toward a test's timeout. */
export default async function buildBundle({ projects }: FullConfig): Promise<void> {
  const client = await request.newContext({
    baseURL: projects[0]?.use.baseURL,
    failOnStatusCode: true,
    timeout: BUILD_TIMEOUT_MS,
  });

  const html = await (await client.get("/")).text();
  const bundleUrl = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundleUrl === undefined) throw new Error("the preview's HTML has no script src");

  await client.get(bundleUrl);
  await client.dispose();
}
