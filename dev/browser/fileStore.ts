import type { FileEntry } from "@/services/fileStorage";

import { libraryName } from "./library";

type RootDirectory = "documents" | "cache" | "gallery" | "inbox";

const CACHE_NAME = `phone-files-${libraryName}`;
const MODIFIED_AT_HEADER = "Modified-At-Ms";

/** Resolves when the service worker answers requests for file URIs. */
export async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register("/fileServer.js");
  const { active } = await serviceWorker.ready;
  if (serviceWorker.controller) return;

  await new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve, { once: true });
    active?.postMessage("claim");
  });
}

export function buildFileUri(root: RootDirectory, relativePath = ""): string {
  const encodedPath = relativePath.split("/").map(encodeURIComponent).join("/");
  return `${location.origin}/phone-files/${libraryName}/${root}/${encodedPath}`;
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
}

export async function findBlob(uri: string): Promise<Blob | undefined> {
  const response = await caches.match(uri, { cacheName: CACHE_NAME });
  return response?.blob();
}

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`no file exists at uri ${uri}`);
  return blob;
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  const headers = {
    "Cache-Control": "no-store",
    "Content-Length": String(blob.size),
    [MODIFIED_AT_HEADER]: String(Date.now()),
  };
  await cache.put(uri, new Response(blob, { headers }));
}

function appendSlash(directoryUri: string): string {
  return directoryUri.endsWith("/") ? directoryUri : `${directoryUri}/`;
}

export async function listFiles(directoryUri: string): Promise<FileEntry[]> {
  const cache = await caches.open(CACHE_NAME);
  const entries: FileEntry[] = [];
  for (const { url } of await cache.keys()) {
    const isChild = new URL(".", url).href === appendSlash(directoryUri);
    const response = isChild ? await cache.match(url) : undefined;
    if (!response) continue;
    entries.push({
      uri: url,
      name: getFileName(url),
      sizeBytes: Number(response.headers.get("Content-Length")),
      modifiedAtMs: Number(response.headers.get(MODIFIED_AT_HEADER)),
    });
  }
  return entries;
}

/** Deletes a file, or a directory with its contents. */
export async function deleteEntry(uri: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const { url } of await cache.keys()) {
    if (url === uri || url.startsWith(appendSlash(uri))) await cache.delete(url);
  }
}
