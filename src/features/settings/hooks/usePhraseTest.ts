import { useEffect, useState } from "react";

import { useHaptics } from "@/components/ui/HapticsProvider";
import { isVoiceOff } from "@/domain/listening";
import { useAppDispatch } from "@/store/hooks";
import { startPhraseTest } from "@/store/voice/phraseTest";

import type { VoiceTests } from "./useVoiceTests";

type EngineStatus = "starting" | "listening";
type PhraseResult = { status: "detected" | "tooQuiet" };

export type PhraseTestStatus = EngineStatus | PhraseResult["status"];

type PhraseTest = { status: PhraseTestStatus; transcript: string };

/** A result expires so that the next one is visible as a change. */
const RESULT_DURATION_MS = 4000;

/** Runs the wake phrase detector while the calling component is mounted. */
export function usePhraseTest({ levelDbfs, failTest }: VoiceTests): PhraseTest {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const [engineStatus, setEngineStatus] = useState<EngineStatus>("starting");
  const [transcript, setTranscript] = useState("");
  const [result, setResult] = useState<PhraseResult | null>(null);

  useEffect(
    () =>
      dispatch(
        startPhraseTest({
          onStatusChange: (status) => {
            if (isVoiceOff(status)) failTest("phraseTest", status);
            else setEngineStatus(status);
          },
          onLevel: (level) => levelDbfs.set(level),
          onTranscript: setTranscript,
          onPhrase: (isAboveThreshold) => {
            setResult({ status: isAboveThreshold ? "detected" : "tooQuiet" });
            if (isAboveThreshold) playHaptic("light");
          },
        }),
      ),
    [dispatch, failTest, levelDbfs, playHaptic],
  );

  useEffect(() => {
    if (!result) return undefined;
    const timeoutId = setTimeout(() => setResult(null), RESULT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [result]);

  return { status: result?.status ?? engineStatus, transcript };
}
