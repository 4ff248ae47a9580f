import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";

import type { VoiceOffReason } from "@/domain/listening";
import { logError } from "@/lib/logError";
import { useServices } from "@/store/hooks";
import { useLifecycleListener } from "@/store/useLifecycleListener";

export type VoiceTestName = "micTest" | "phraseTest";

type VoiceTestState =
  | { status: "idle" }
  | { status: "running"; testName: VoiceTestName }
  | { status: "failed"; testName: VoiceTestName; reason: VoiceOffReason };

export type VoiceTests = {
  state: VoiceTestState;
  runningTestName: VoiceTestName | null;
  /** The latest level of the running test, before gain. */
  levelDbfs: SharedValue<number>;
  startTest: (testName: VoiceTestName) => Promise<void>;
  stopTest: () => void;
  failTest: (testName: VoiceTestName, reason: VoiceOffReason) => void;
};

const IDLE_STATE: VoiceTestState = { status: "idle" };

/**
 * Tracks the one test that may use the microphone. It stops when the screen loses focus or the app
 * enters the background.
 */
export function useVoiceTests(): VoiceTests {
  const { device, permissions } = useServices();
  const navigation = useNavigation();
  const [state, setState] = useState<VoiceTestState>(IDLE_STATE);
  const levelDbfs = useSharedValue(-Infinity);
  const runningTestName = state.status === "running" ? state.testName : null;

  const stopTest = useCallback(() => setState(IDLE_STATE), []);
  const failTest = useCallback<VoiceTests["failTest"]>(
    (testName, reason) => setState({ status: "failed", testName, reason }),
    [],
  );

  useFocusEffect(useCallback(() => stopTest, [stopTest]));
  useLifecycleListener("background", stopTest);

  // The user runs a test from across the room, without touching the screen.
  useEffect(
    () => (runningTestName ? device.keepScreenAwake() : undefined),
    [device, runningTestName],
  );

  // The permission comes first because Android reports `background` while its prompt is open.
  async function startTest(testName: VoiceTestName): Promise<void> {
    try {
      if ((await permissions.request("microphone")) !== "granted") {
        failTest(testName, "microphoneDenied");
      } else if (navigation.isFocused()) {
        levelDbfs.set(-Infinity);
        setState({ status: "running", testName });
      }
    } catch (error) {
      logError("startTest", error);
      failTest(testName, "microphoneBusy");
    }
  }

  return { state, runningTestName, levelDbfs, startTest, stopTest, failTest };
}
