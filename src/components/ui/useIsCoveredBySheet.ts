import { useEffect, useState } from "react";

type LayerKind = "screen" | "sheet";
type Layer = { kind: LayerKind; setIsCovered: (isCovered: boolean) => void };

/** The mounted screens and sheets, in mount order. */
const layers: Layer[] = [];

function updateCoverage(): void {
  const topSheetIndex = layers.findLastIndex(({ kind }) => kind === "sheet");
  layers.forEach(({ setIsCovered }, index) => setIsCovered(index < topSheetIndex));
}

/**
 * Returns true while a sheet that mounted after the caller is open. It replaces `aria-modal`, which
 * TalkBack ignores and which would hide a toast's button from VoiceOver.
 */
export function useIsCoveredBySheet(kind: LayerKind): boolean {
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    const layer = { kind, setIsCovered };
    layers.push(layer);
    updateCoverage();
    return () => {
      layers.splice(layers.indexOf(layer), 1);
      updateCoverage();
    };
  }, [kind]);

  return isCovered;
}
