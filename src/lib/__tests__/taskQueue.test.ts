import { createTaskQueue } from "../taskQueue";

describe("createTaskQueue", () => {
  it("starts a task after the previous one has ended", async () => {
    const enqueueTask = createTaskQueue();
    const events: string[] = [];
    const runTask = (name: string) =>
      enqueueTask(async () => {
        events.push(`${name} started`);
        await Promise.resolve();
        events.push(`${name} ended`);
      });

    await Promise.all([runTask("first"), runTask("second")]);

    expect(events).toEqual(["first started", "first ended", "second started", "second ended"]);
  });

  it("continues after a rejected task", async () => {
    const enqueueTask = createTaskQueue();

    const results = await Promise.allSettled([
      enqueueTask(() => Promise.reject(new Error("first task failed"))),
      enqueueTask(() => Promise.resolve(2)),
    ]);

    expect(results).toMatchObject([{ status: "rejected" }, { status: "fulfilled", value: 2 }]);
  });
});
