import { buildReportHtml, type ReportEntry, type ReportHeader } from "../buildReportHtml";

const FONTS = { regular: "cmVndWxhcg==", semiBold: "Ym9sZA==" };
const MARKUP = "<script>&</script>";

function buildHtml(
  entryFields: Partial<ReportEntry> = {},
  headerFields: Partial<ReportHeader> = {},
) {
  const details = [{ label: "Date", value: "Tue 5 Jan 2027" }];
  const header = {
    appName: "Floornote",
    heading: "Class report",
    title: "Tuesday jazz",
    details,
    ...headerFields,
  };
  const entry = {
    number: 6,
    timeMs: 102_300,
    note: "arms",
    studentNames: ["Maya"],
    jpegBase64: "anBlZw==",
    ...entryFields,
  };
  return buildReportHtml({ header, entries: [entry], isPortrait: false }, FONTS);
}

describe("buildReportHtml", () => {
  it.each(["Tuesday jazz", "Tue 5 Jan 2027", "6", "01:42.3", "arms", "Maya"])(
    "shows %j",
    (text) => {
      expect(buildHtml()).toContain(`>${text}<`);
    },
  );

  it("keeps all of a 2,000-character note", () => {
    const note = "turn\n".repeat(400);

    expect(buildHtml({ note })).toContain(note);
  });

  it("embeds the fonts and the frame, and refers to nothing else", () => {
    const references = [...buildHtml().matchAll(/(?:url\(|src="|href=")([^")]+)/g)].map(
      ([, uri]) => uri,
    );

    expect(references).toEqual([
      `data:font/ttf;base64,${FONTS.regular}`,
      `data:font/ttf;base64,${FONTS.semiBold}`,
      "data:image/jpeg;base64,anBlZw==",
    ]);
  });

  it.each([
    ["a note", buildHtml({ note: MARKUP })],
    ["a student's tag", buildHtml({ studentNames: [MARKUP] })],
    ["the title", buildHtml({}, { title: MARKUP })],
    ["a detail", buildHtml({}, { details: [{ label: "Student", value: MARKUP }] })],
  ])("escapes markup in %s", (_name, html) => {
    expect(html).toContain("&lt;script&gt;&amp;&lt;/script&gt;");
    expect(html).not.toContain("<script>");
  });
});
