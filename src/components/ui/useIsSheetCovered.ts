import { useEffect, useState } from "react";

/** The state setter of each mounted sheet, in mount order. */
const coverageSetters: ((isCovered: boolean) => void)[] = [];

/** Returns true while a sheet that mounted after the calling one is open. */
export function useIsSheetCovered(): boolean {
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    coverageSetters.at(-1)?.(true);
    coverageSetters.push(setIsCovered);
    return () => {
      coverageSetters.splice(coverageSetters.indexOf(setIsCovered), 1);
      coverageSetters.at(-1)?.(false);
    };
  }, []);

  return isCovered;
}
