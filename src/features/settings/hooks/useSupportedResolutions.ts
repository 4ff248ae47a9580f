import { useEffect, useState } from "react";

import { RESOLUTIONS, type Resolution } from "@/domain/settings";
import { logError } from "@/lib/logError";
import { useServices } from "@/store/hooks";

/** Returns the resolutions of the back camera, or all of them until those are known. */
export function useSupportedResolutions(): readonly Resolution[] {
  const { camera } = useServices();
  const [resolutions, setResolutions] = useState<readonly Resolution[]>(RESOLUTIONS);

  useEffect(() => {
    camera
      .getCapabilities("back")
      .then((capabilities) => setResolutions(capabilities.resolutions))
      .catch((error: unknown) => logError("getCapabilities", error));
  }, [camera]);

  return resolutions;
}
