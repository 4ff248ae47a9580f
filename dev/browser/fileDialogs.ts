/** Opens the browser's file chooser. Returns null if the user cancels. */
export function chooseFile(accept = ""): Promise<File | null> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept,
    hidden: true,
  });
  document.body.append(input);

  return new Promise((resolve) => {
    function resolveSelection(): void {
      input.remove();
      resolve(input.files?.[0] ?? null);
    }
    input.addEventListener("change", resolveSelection);
    input.addEventListener("cancel", resolveSelection);
    input.click();
  });
}

export function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
}
