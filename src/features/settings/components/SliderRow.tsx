import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Pill } from "@/components/ui/Pill";
import { Slider } from "@/components/ui/Slider";
import { Text } from "@/components/ui/Text";
import { SETTING_RANGES } from "@/domain/settings";
import { spacing } from "@/theme";

import type { SettingsForm } from "../hooks/useSettingsForm";

type SliderRowProps = {
  form: SettingsForm;
  name: keyof typeof SETTING_RANGES;
  title: string;
  hint?: string;
  valueText: string;
};

export function SliderRow({ form, name, title, hint, valueText }: SliderRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Text variant="subtitle" style={styles.title}>
          {title}
        </Text>
        <Pill label={valueText} />
      </View>
      {hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
      <Slider
        {...SETTING_RANGES[name]}
        label={title}
        value={form.values[name]}
        valueText={valueText}
        onChange={(value) => form.previewChanges({ [name]: value })}
        onCommit={(value) => form.saveChanges({ [name]: value })}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  slider: { marginTop: -spacing.xs },
});
