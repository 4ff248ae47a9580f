import PlayIcon from "@hugeicons/core-free-icons/PlayIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SKIP_STEPS_SEC } from "@/domain/settings";

import { useSettingsForm } from "../hooks/useSettingsForm";
import { SegmentedRow } from "./SegmentedRow";
import { SettingsSection } from "./SettingsSection";
import { SliderRow } from "./SliderRow";

export function PlaybackSection(): ReactElement {
  const { t } = useTranslation();
  const form = useSettingsForm();

  return (
    <SettingsSection icon={PlayIcon} title={t("settings.playback.title")}>
      <SliderRow
        form={form}
        name="leadInSec"
        title={t("settings.playback.leadIn")}
        hint={t("settings.playback.leadInHint")}
        valueText={t("settings.seconds", { seconds: form.values.leadInSec })}
      />
      <SegmentedRow
        label={t("settings.playback.skipStep")}
        options={SKIP_STEPS_SEC.map((value) => ({
          value,
          label: t("settings.seconds", { seconds: value }),
        }))}
        value={form.values.skipSec}
        onChange={(skipSec) => form.saveChanges({ skipSec })}
      />
    </SettingsSection>
  );
}
