import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { Switch } from "@/components/ui/Switch";

import type { SettingsForm } from "../hooks/useSettingsForm";

type SwitchRowProps = {
  form: SettingsForm;
  name: "wakeEnabled" | "gridOn" | "torchBlinkEnabled";
  title: string;
  hint: string;
};

export function SwitchRow({ form, name, title, hint }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={hint}
      trailing={
        <Switch
          label={title}
          value={form.values[name]}
          onValueChange={(value) => form.saveChanges({ [name]: value })}
        />
      }
    />
  );
}
