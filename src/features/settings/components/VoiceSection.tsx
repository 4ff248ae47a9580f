import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSettingsForm } from "../hooks/useSettingsForm";
import { useVoiceTests } from "../hooks/useVoiceTests";
import { MicTest } from "./MicTest";
import { PhraseTestPanel } from "./PhraseTestPanel";
import { SettingsSection } from "./SettingsSection";
import { SliderRow } from "./SliderRow";
import { SwitchRow } from "./SwitchRow";
import { VoiceTestRow } from "./VoiceTestRow";

export function VoiceSection(): ReactElement {
  const { t } = useTranslation();
  const form = useSettingsForm();
  const voiceTests = useVoiceTests();
  const { sensitivity, micGain, noteWindowSec } = form.values;

  return (
    <SettingsSection icon={Mic01Icon} title={t("settings.voice.title")}>
      <SwitchRow
        form={form}
        name="wakeEnabled"
        title={t("settings.voice.wakePhrase")}
        hint={t("settings.voice.wakePhraseHint")}
      />
      <SliderRow
        form={form}
        name="sensitivity"
        title={t("settings.voice.sensitivity")}
        valueText={String(sensitivity)}
      />
      <SliderRow
        form={form}
        name="micGain"
        title={t("settings.voice.micGain")}
        valueText={t("settings.voice.gain", { gain: micGain.toFixed(1) })}
      />
      <SliderRow
        form={form}
        name="noteWindowSec"
        title={t("settings.voice.noteWindow")}
        valueText={t("settings.seconds", { seconds: noteWindowSec })}
      />
      <MicTest voiceTests={voiceTests} sensitivity={sensitivity} micGain={micGain} />
      <VoiceTestRow voiceTests={voiceTests} testName="phraseTest">
        {voiceTests.runningTestName === "phraseTest" && <PhraseTestPanel voiceTests={voiceTests} />}
      </VoiceTestRow>
    </SettingsSection>
  );
}
