import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { spacing } from "@/theme";

import type { VoiceTestName, VoiceTests } from "../hooks/useVoiceTests";
import { VoiceTestBanner } from "./VoiceTestBanner";

type VoiceTestRowProps = {
  voiceTests: VoiceTests;
  testName: VoiceTestName;
  /** The output of the test. */
  children: ReactNode;
};

export function VoiceTestRow({ voiceTests, testName, children }: VoiceTestRowProps): ReactElement {
  const { t } = useTranslation();
  const { state, runningTestName, stopTest } = voiceTests;
  const isRunning = runningTestName === testName;
  const command = isRunning ? "stop" : "start";

  function startTest(): void {
    void voiceTests.startTest(testName);
  }

  const button = (
    <Button
      label={t(`settings.voice.${command}`)}
      aria-label={t(`settings.${testName}.${command}`)}
      variant="tinted"
      size="medium"
      disabled={runningTestName !== null && !isRunning}
      onPress={isRunning ? stopTest : startTest}
      style={styles.button}
    />
  );

  return (
    <View>
      <ListRow
        title={t(`settings.${testName}.title`)}
        subtitle={t(`settings.${testName}.hint`)}
        trailing={button}
      />
      {state.status === "failed" && state.testName === testName ? (
        <View style={styles.output}>
          <VoiceTestBanner reason={state.reason} onRetry={startTest} />
        </View>
      ) : (
        children && <View style={styles.output}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 76 },
  output: { paddingBottom: spacing.md + spacing.xxs },
});
