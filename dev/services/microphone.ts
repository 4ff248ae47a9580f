import type { Unsubscribe } from "@/services/common";

import { phone } from "../simulator/phone";

const LEVEL_INTERVAL_MS = 100;
const SPEECH_LEVEL_DBFS = -30;
const AMBIENT_LEVEL_DBFS = -68;
const LEVEL_VARIATION_DB = 6;

export function subscribeToLevel(listener: (levelDbfs: number) => void): Unsubscribe {
  const intervalId = setInterval(() => {
    const baseLevelDbfs = phone.getState().isSpeaking ? SPEECH_LEVEL_DBFS : AMBIENT_LEVEL_DBFS;
    listener(baseLevelDbfs + Math.random() * LEVEL_VARIATION_DB);
  }, LEVEL_INTERVAL_MS);

  return () => {
    clearInterval(intervalId);
  };
}
