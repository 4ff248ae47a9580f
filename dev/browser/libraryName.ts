/** Selects the installation. Each has its own database, files and preferences. */
export const libraryName =
  new URLSearchParams(location.search).get("library") === "empty" ? "empty" : "demo";
