import { buildFileUri, writeBlob } from "../browser/fileStore";

/** Copies `file` as the system does for a file that is opened in the app, and returns its URI. */
export async function copyToInbox(file: File): Promise<string> {
  const uri = buildFileUri("inbox", `${crypto.randomUUID()}/${file.name}`);
  await writeBlob(uri, file);
  return uri;
}
