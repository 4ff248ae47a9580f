import { type Resolution, RESOLUTIONS } from "./settings";

function sortResolutions(resolutions: readonly Resolution[]): Resolution[] {
  return RESOLUTIONS.filter((resolution) => resolutions.includes(resolution));
}

/** Returns the highest supported resolution up to `preferred`, or else the lowest supported one. */
export function chooseResolution(
  preferred: Resolution,
  supported: readonly Resolution[],
): Resolution {
  const ascending = sortResolutions(supported);
  const upToPreferred = ascending.filter(
    (resolution) => RESOLUTIONS.indexOf(resolution) <= RESOLUTIONS.indexOf(preferred),
  );
  return upToPreferred.at(-1) ?? ascending[0] ?? preferred;
}

/** Returns the next higher supported resolution; the lowest one follows the highest. */
export function getNextResolution(
  current: Resolution,
  supported: readonly Resolution[],
): Resolution {
  const ascending = sortResolutions(supported);
  return ascending[ascending.indexOf(current) + 1] ?? ascending[0] ?? current;
}
