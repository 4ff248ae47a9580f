// A service worker that serves the simulated phone's files from Cache Storage, so that their URIs
// work in <video> and <img> as file URIs do on a phone.

async function serveFile(request) {
  const response = await self.caches.match(request.url);
  if (!response) return new Response(null, { status: 404 });

  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.get("Range") ?? "");
  if (!range) return response;

  const blob = await response.blob();
  const firstByte = Number(range[1]);
  const lastByte = Math.min(range[2] ? Number(range[2]) : Infinity, blob.size - 1);
  return new Response(blob.slice(firstByte, lastByte + 1, blob.type), {
    status: 206,
    headers: {
      "Accept-Ranges": "bytes",
      "Content-Range": `bytes ${firstByte}-${lastByte}/${blob.size}`,
    },
  });
}

self.addEventListener("install", () => self.skipWaiting());

// A page is uncontrolled on its first load and after a hard reload, and then posts a message.
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  if (new URL(event.request.url).pathname.startsWith("/phone-files/")) {
    event.respondWith(serveFile(event.request));
  }
});
