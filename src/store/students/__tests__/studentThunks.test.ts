import { createTestStore } from "@test/harness/createTestStore";

import { selectMarkers } from "../../markers/markersSlice";
import { loadMarkers } from "../../markers/markerThunks";
import { addStudent, deleteStudent, renameStudent } from "../studentThunks";

describe("addStudent", () => {
  it("stores one student for two spellings of a name", async () => {
    const { store, database } = await createTestStore();

    await Promise.all([" Zoë  B ", "zoe b"].map((name) => store.dispatch(addStudent(name))));

    expect(await database.students.listAll()).toMatchObject([{ name: "Zoë B" }]);
  });

  it.each([
    { note: "Maya, arms", tags: [], name: "Maya", expected: ["Maya"] },
    { note: "Maya and Leo: arms", tags: [], name: "Maya", expected: ["Leo", "Maya"] },
    { note: "Maya and Leo: arms", tags: ["Leo"], name: "Maya", expected: ["Leo", "Maya"] },
    { note: "Leo and Maya: arms", tags: [], name: "Maya", expected: ["Maya"] },
    { note: "Leo, follow Maya", tags: ["Leo"], name: "Maya", expected: ["Leo"] },
    { note: "Leo B, arms", tags: ["Leo"], name: "Leo B", expected: ["Leo B"] },
  ])(
    "changes the tags of $note from $tags to $expected",
    async ({ note, tags, name, expected }) => {
      const { store, services } = await createTestStore({
        students: ["Leo"],
        videos: [{ id: "video", markers: [{ note, studentIds: tags }] }],
      });
      await store.dispatch(loadMarkers("video"));
      jest.spyOn(services.device, "createId").mockReturnValue(name);

      await store.dispatch(addStudent(name));

      expect(selectMarkers(store.getState(), "video")).toMatchObject([{ studentIds: expected }]);
    },
  );

  it("rejects a blank name", async () => {
    const { store } = await createTestStore();

    await expect(store.dispatch(addStudent("  "))).rejects.toThrow(RangeError);
  });
});

describe("renameStudent", () => {
  it("rejects another student's name", async () => {
    const { store } = await createTestStore({ students: ["Leo", "Maya"] });

    await expect(store.dispatch(renameStudent("Leo", "maya"))).rejects.toMatchObject({
      code: "duplicateName",
    });
  });
});

describe("deleteStudent", () => {
  it("removes the student's tag from loaded markers", async () => {
    const { store } = await createTestStore({
      students: ["Leo", "Maya"],
      videos: [{ id: "video", markers: [{ studentIds: ["Leo", "Maya"] }] }],
    });
    await store.dispatch(loadMarkers("video"));

    await store.dispatch(deleteStudent("Leo"));

    expect(selectMarkers(store.getState(), "video")).toMatchObject([{ studentIds: ["Maya"] }]);
  });
});
