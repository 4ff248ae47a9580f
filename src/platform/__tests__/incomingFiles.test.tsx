import "@test/mocks/device/registerMocks";

import type { IncomingFiles } from "@/services/incomingFiles";
import {
  CACHE_URI,
  CONTAINER_URI,
  disk,
  DOCUMENTS_URI,
  listDiskPaths,
  readDiskText,
  writeDiskFile,
} from "@test/mocks/device/disk";
import { filePicker } from "@test/mocks/device/expoFileSystem";
import { deliverUrl } from "@test/mocks/device/expoLinking";
import { deliverSendIntent } from "@test/mocks/device/expoSharing";
import { describeOn, IS_IOS } from "@test/mocks/device/mockSupport";

import { createFileStorage } from "../fileStorage";
import { createIncomingFiles } from "../incomingFiles";

const PACKAGE_URI = IS_IOS
  ? `${DOCUMENTS_URI.replace("file://", "file:///private")}Inbox/Tuesday%20jazz.floornote`
  : "content://com.example.messenger/item/42";
const CONTENT = "package content";

jest.useFakeTimers();

let incomingFiles: IncomingFiles;

beforeEach(() => {
  incomingFiles = createIncomingFiles(createFileStorage());
});

/** Subscribes and returns the array that collects the reported URIs. */
function collectUris(): string[] {
  const uris: string[] = [];
  incomingFiles.subscribe((uri) => uris.push(uri));
  return uris;
}

async function readIncomingText(uri: string, offset = 0): Promise<string> {
  const file = await incomingFiles.open(uri);
  const bytes = await file.read(offset, file.sizeBytes);
  await file.close();
  return Buffer.from(bytes).toString();
}

describe.each([
  ["an opened file", deliverUrl] as const,
  ...(IS_IOS ? [] : [["a SEND intent", deliverSendIntent] as const]),
])("%s", (_name, deliverFile) => {
  it("is reported if it launched the app", () => {
    deliverFile(PACKAGE_URI);

    expect(collectUris()).toEqual([PACKAGE_URI]);
  });

  it("is reported while the app runs", () => {
    const uris = collectUris();

    deliverFile(PACKAGE_URI);

    expect(uris).toEqual([PACKAGE_URI]);
  });

  it("is not reported again to a later subscriber", () => {
    const unsubscribe = incomingFiles.subscribe(jest.fn());
    deliverFile(PACKAGE_URI);
    unsubscribe();

    expect(collectUris()).toEqual([]);
  });
});

it("ignores the URL that launches the development client", () => {
  deliverUrl("floornote://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081");

  expect(collectUris()).toEqual([]);
});

it.each([PACKAGE_URI, null])("returns %s from the file picker", async (pickedUri) => {
  filePicker.pickedUri = pickedUri;

  expect(await incomingFiles.pickFile()).toBe(pickedUri);
});

it("reads a seekable file without copying it", async () => {
  writeDiskFile(PACKAGE_URI, CONTENT, { isReadOnly: true });

  expect(await readIncomingText(PACKAGE_URI)).toBe(CONTENT);
  expect(listDiskPaths(CACHE_URI)).toEqual([]);
});

it("rejects a file that is no longer accessible", async () => {
  await expect(incomingFiles.open(PACKAGE_URI)).rejects.toMatchObject({
    code: "sourceUnavailable",
  });
});

it("does not delete the user's own file on release", async () => {
  const uri = IS_IOS ? "file:///var/mobile/CloudDocs/Documents/Inbox/jazz.floornote" : PACKAGE_URI;
  await readIncomingText(writeDiskFile(uri, CONTENT));

  await incomingFiles.release(uri);

  expect(readDiskText(uri)).toBe(CONTENT);
});

describeOn("ios", () => {
  it.each([
    ["an opened", PACKAGE_URI],
    ["a picked", `${CONTAINER_URI}tmp/app.floornote-Inbox/jazz.floornote`],
  ])("deletes the system's copy of %s file on release", async (_name, uri) => {
    await incomingFiles.release(writeDiskFile(uri, CONTENT));

    expect(listDiskPaths(CONTAINER_URI)).toEqual([]);
  });

  it("deletes Inbox files at launch, except the one being opened", async () => {
    writeDiskFile(`${DOCUMENTS_URI}Inbox/abandoned.floornote`, CONTENT);
    deliverUrl(writeDiskFile(PACKAGE_URI, CONTENT));

    collectUris();
    await jest.runAllTimersAsync();

    expect(listDiskPaths(DOCUMENTS_URI)).toEqual(["Inbox/Tuesday jazz.floornote"]);
  });

  it("keeps a pending Inbox file on a later subscription", async () => {
    deliverUrl(writeDiskFile(PACKAGE_URI, CONTENT));
    collectUris();

    collectUris();
    await jest.runAllTimersAsync();

    expect(readDiskText(PACKAGE_URI)).toBe(CONTENT);
  });
});

describeOn("android", () => {
  beforeEach(() => {
    writeDiskFile(PACKAGE_URI, CONTENT, { isPipe: true });
  });

  it("gives random access to a pipe", async () => {
    expect(await readIncomingText(PACKAGE_URI, "package ".length)).toBe("content");
  });

  it("leaves no copy or handle of a pipe after release", async () => {
    await readIncomingText(PACKAGE_URI);

    await incomingFiles.release(PACKAGE_URI);

    expect(listDiskPaths(CACHE_URI)).toEqual([]);
    expect(disk.openHandleCount).toBe(0);
  });

  it("rejects with storageFull if the copy of a pipe does not fit", async () => {
    disk.freeBytes = CONTENT.length - 1;

    await expect(incomingFiles.open(PACKAGE_URI)).rejects.toMatchObject({ code: "storageFull" });
  });

  it("deletes an unreleased copy at the next launch", async () => {
    await readIncomingText(PACKAGE_URI);

    createIncomingFiles(createFileStorage()).subscribe(jest.fn());
    await jest.runAllTimersAsync();

    expect(listDiskPaths(CACHE_URI)).toEqual([]);
  });
});
