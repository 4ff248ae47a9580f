/** Selects the installation. Each has its own database, files and preferences. */
export const libraryName =
  new URLSearchParams(location.search).get("library") === "empty" ? "empty" : "demo";

/** The empty library lasts as long as its tab: a reload keeps it and a new tab reinstalls it. */
export const libraryStorage = libraryName === "empty" ? sessionStorage : localStorage;
