import "@test/mocks/device/registerMocks";

import {
  CACHE_URI,
  disk,
  listDiskPaths,
  readDiskText,
  writeDiskFile,
} from "@test/mocks/device/disk";
import { shareSheet } from "@test/mocks/device/expoSharing";
import { describeOn } from "@test/mocks/device/mockSupport";
import { system } from "@test/mocks/device/system";

import { createFileStorage } from "../fileStorage";
import { createSharing } from "../sharing";

const PDF_URI = `${CACHE_URI}exports/report.pdf`;
const SHARED_FILES = [
  { type: "video", name: "jazz.mp4", mimeType: "video/mp4" },
  { type: "package", name: "jazz.floornote", mimeType: "application/vnd.floornote.package" },
  { type: "pdf", name: "jazz.pdf", mimeType: "application/pdf" },
  { type: "srt", name: "jazz.srt", mimeType: "application/x-subrip" },
  { type: "vtt", name: "jazz.vtt", mimeType: "text/vtt" },
  { type: "csv", name: "jazz.csv", mimeType: "text/csv" },
] as const;

const sharing = createSharing(createFileStorage());

it("copies text to the clipboard", async () => {
  await sharing.copyText("01:42.3 — left arm late");

  expect(system.clipboardText).toBe("01:42.3 — left arm late");
});

describe("shareFile", () => {
  it.each(SHARED_FILES)("keeps the name $name", async ({ type, name }) => {
    await sharing.shareFile(writeDiskFile(CACHE_URI + name, ""), type);

    expect(shareSheet.sharedFiles).toMatchObject([{ name }]);
  });

  describeOn("android", () => {
    it.each(SHARED_FILES)("declares $name as $mimeType", async ({ type, name, mimeType }) => {
      await sharing.shareFile(writeDiskFile(CACHE_URI + name, ""), type);

      expect(shareSheet.sharedFiles[0]?.options).toEqual({ mimeType });
    });
  });

  describeOn("ios", () => {
    it("declares only the app's own UTI for a package", async () => {
      await sharing.shareFile(writeDiskFile(`${CACHE_URI}jazz.floornote`, ""), "package");

      expect(shareSheet.sharedFiles[0]?.options).toEqual({ UTI: "app.floornote.package" });
    });
  });
});

describe("printToPdf", () => {
  it("renders the document on A4 pages", async () => {
    await sharing.printToPdf("<h1>Jazz</h1>", PDF_URI);

    expect(JSON.parse(readDiskText(PDF_URI))).toMatchObject({
      html: "<h1>Jazz</h1>",
      width: 595,
      height: 842,
    });
  });

  it("leaves no intermediate file", async () => {
    await sharing.printToPdf("", PDF_URI);

    expect(listDiskPaths(CACHE_URI)).toEqual(["exports/report.pdf"]);
  });

  it("rejects with storageFull on a full disk", async () => {
    disk.freeBytes = 0;

    await expect(sharing.printToPdf("", PDF_URI)).rejects.toMatchObject({ code: "storageFull" });
  });
});

it.each([
  ["regular", "Poppins-Regular"],
  ["semiBold", "Poppins-SemiBold"],
] as const)("loads the %s report font as base64", async (weight, postScriptName) => {
  const fonts = await sharing.loadReportFonts();

  const encodedName = Buffer.from(postScriptName, "utf16le").swap16();
  expect(Buffer.from(fonts[weight], "base64").includes(encodedName)).toBe(true);
});
