import Video01Icon from "@hugeicons/core-free-icons/Video01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { chooseResolution } from "@/domain/resolution";

import { useSettingsForm } from "../hooks/useSettingsForm";
import { useSupportedResolutions } from "../hooks/useSupportedResolutions";
import { SegmentedRow } from "./SegmentedRow";
import { SettingsSection } from "./SettingsSection";
import { SwitchRow } from "./SwitchRow";

export function RecordingSection(): ReactElement {
  const { t } = useTranslation();
  const form = useSettingsForm();
  const resolutions = useSupportedResolutions();

  return (
    <SettingsSection icon={Video01Icon} title={t("settings.recording.title")}>
      <SegmentedRow
        label={t("settings.recording.resolution")}
        options={resolutions.map((value) => ({ value, label: t(`recorder.resolutions.${value}`) }))}
        value={chooseResolution(form.values.resolution, resolutions)}
        onChange={(resolution) => form.saveChanges({ resolution })}
      />
      <SwitchRow
        form={form}
        name="gridOn"
        title={t("settings.recording.grid")}
        hint={t("settings.recording.gridHint")}
      />
      <SwitchRow
        form={form}
        name="torchBlinkEnabled"
        title={t("settings.recording.torchBlink")}
        hint={t("settings.recording.torchBlinkHint")}
      />
    </SettingsSection>
  );
}
