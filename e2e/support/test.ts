import { test as baseTest, expect } from "@playwright/test";

/** Also fails each test on a console warning, an uncaught error or a request to another origin. */
export const test = baseTest.extend({
  async context({ context, baseURL }, runTest) {
    const consoleProblems: string[] = [];
    const externalUrls: string[] = [];
    context.on("console", (message) => {
      const isProblem = ["warning", "error"].includes(message.type());
      const isInjectedFailure = message.text().includes("injected by simulator");
      if (isProblem && !isInjectedFailure) consoleProblems.push(message.text());
    });
    context.on("weberror", (webError) => consoleProblems.push(String(webError.error())));
    context.on("request", (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol !== "data:" && origin !== baseURL) externalUrls.push(href);
    });

    await runTest(context);

    expect({ consoleProblems, externalUrls }).toEqual({ consoleProblems: [], externalUrls: [] });
  },
});
