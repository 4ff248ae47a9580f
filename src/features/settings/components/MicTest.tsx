import { useEffect, type ReactElement } from "react";

import type { DetectionSettings } from "@/domain/voiceLevel";
import { useAppDispatch } from "@/store/hooks";
import { startMicTest } from "@/store/voice/micTest";

import type { VoiceTests } from "../hooks/useVoiceTests";
import { LevelMeter } from "./LevelMeter";
import { VoiceTestRow } from "./VoiceTestRow";

type MicTestProps = DetectionSettings & { voiceTests: VoiceTests };

/** The meter also shows the levels of the phrase test. */
export function MicTest({ voiceTests, ...settings }: MicTestProps): ReactElement {
  const dispatch = useAppDispatch();
  const { runningTestName, levelDbfs, failTest } = voiceTests;

  useEffect(() => {
    if (runningTestName !== "micTest") return undefined;
    return dispatch(
      startMicTest({
        onLevel: (level) => levelDbfs.set(level),
        onFailure: () => failTest("micTest", "microphoneBusy"),
      }),
    );
  }, [dispatch, failTest, levelDbfs, runningTestName]);

  return (
    <VoiceTestRow voiceTests={voiceTests} testName="micTest">
      <LevelMeter {...settings} levelDbfs={levelDbfs} isActive={runningTestName !== null} />
    </VoiceTestRow>
  );
}
