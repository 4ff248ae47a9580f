import { findLeadingStudentIds, findStudentByName } from "../student";

const students = ["Maya", "Maya B", "Leo", "Zoë", "Anne-Marie"].map((name) => ({ id: name, name }));

describe("findLeadingStudentIds", () => {
  it.each([
    ["Maya, left arm late", ["Maya"]],
    ["maya left arm late", ["Maya"]],
    ["Maya’s arm is late", ["Maya"]],
    ["Maya, Leo and zoe: heads up", ["Maya", "Leo", "Zoë"]],
    ["Leo & Maya", ["Leo", "Maya"]],
    ["Maya B. heels down", ["Maya B"]],
    ["anne marie point your feet", ["Anne-Marie"]],
    ["Leo, Leo, wait", ["Leo"]],
    ["Leo, follow Maya", ["Leo"]],
    ["Maya: Leo is your mirror", ["Maya"]],
    ["Maya. Leo was ahead of you", ["Maya"]],
    ["Maya - Leo was ahead of you", ["Maya"]],
    ["Maya B., Leo: heels", ["Maya B", "Leo"]],
    ["maya leo heads up", ["Maya", "Leo"]],
    ["Maya-Rose, heels down", []],
    ["Leotard check", []],
    ["Watch Maya", []],
    ["", []],
  ])("maps %j to %j", (note, expected) => {
    expect(findLeadingStudentIds(note, students)).toEqual(expected);
  });

  it("ignores a name without words", () => {
    expect(findLeadingStudentIds("arms", [{ id: "dash", name: "-" }])).toEqual([]);
  });
});

describe("findStudentByName", () => {
  it("ignores case, diacritics and outer whitespace", () => {
    expect(findStudentByName(students, " ZOE ")?.name).toBe("Zoë");
  });
});
