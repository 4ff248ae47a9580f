import "@/i18n";

import { fireEvent, render, screen } from "@testing-library/react-native";

import { StudentFilterChips } from "../StudentFilterChips";

const students = [
  { id: "student-1", name: "Maya" },
  { id: "student-2", name: "Jonah" },
];

beforeEach(() => {
  jest.useFakeTimers();
});

describe("StudentFilterChips", () => {
  it("renders no chip without students", async () => {
    await render(
      <StudentFilterChips students={[]} selectedStudentId={null} onSelect={jest.fn()} />,
    );

    expect(screen.queryByRole("button")).not.toBeOnTheScreen();
  });

  it("selects only the chip of selectedStudentId", async () => {
    await render(
      <StudentFilterChips students={students} selectedStudentId="student-2" onSelect={jest.fn()} />,
    );

    expect(screen.getByRole("button", { selected: true })).toHaveTextContent("Jonah");
  });

  it.each([
    ["All 14", null],
    ["Maya 4", "student-1"],
  ])("reports a press on %s as %p", async (name, expectedId) => {
    const onSelect = jest.fn();
    await render(
      <StudentFilterChips
        students={students}
        selectedStudentId="student-2"
        totalCount={14}
        countsByStudentId={{ "student-1": 4 }}
        onSelect={onSelect}
      />,
    );

    await fireEvent.press(screen.getByRole("button", { name }));

    expect(onSelect).toHaveBeenCalledWith(expectedId);
  });
});
