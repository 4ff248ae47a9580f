import { renderApp } from "@test/harness/renderApp";

const mockEvaluatedModules: string[] = [];

jest.mock("@zip.js/zip.js", () => mockEvaluatedModules.push("@zip.js/zip.js"));
jest.mock("mp4box", () => mockEvaluatedModules.push("mp4box"));

it("starts without evaluating zip.js or mp4box", async () => {
  await renderApp({ videos: [{ markers: [{ note: "arms" }] }] });

  expect(mockEvaluatedModules).toEqual([]);
});
