import Moon02Icon from "@hugeicons/core-free-icons/Moon02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { THEME_PREFERENCES } from "@/domain/settings";

import { useSettingsForm } from "../hooks/useSettingsForm";
import { SegmentedRow } from "./SegmentedRow";
import { SettingsSection } from "./SettingsSection";

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const form = useSettingsForm();

  return (
    <SettingsSection icon={Moon02Icon} title={t("settings.appearance.title")}>
      <SegmentedRow
        label={t("settings.appearance.theme")}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.appearance.themes.${value}`),
        }))}
        value={form.values.theme}
        onChange={(theme) => form.saveChanges({ theme })}
      />
    </SettingsSection>
  );
}
