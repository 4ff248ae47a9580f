import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { NUDGE_STEP_MS, type TimeError } from "@/domain/markerDraft";

type TimeFieldProps = {
  text: string;
  error: TimeError | null;
  hasSaveAttempt: boolean;
  onChangeText: (text: string) => void;
  onNudge: (offsetMs: number) => void;
};

export function TimeField({
  text,
  error,
  hasSaveAttempt,
  onChangeText,
  onNudge,
}: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  // A partly typed time, such as "1:", is not reported.
  const isIncomplete = error === "invalidFormat" && isFocused && !hasSaveAttempt;

  return (
    <TextField
      label={t("markerEditor.time")}
      value={text}
      error={error === null || isIncomplete ? null : t(`markerEditor.timeErrors.${error}`)}
      onChangeText={onChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      textVariant="titleSmall"
      align="center"
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
      autoCorrect={false}
      leading={
        <Button
          label={t("markerEditor.earlier")}
          aria-label={t("markerEditor.earlierLabel")}
          variant="tinted"
          haptic="selection"
          onPress={() => onNudge(-NUDGE_STEP_MS)}
        />
      }
      trailing={
        <Button
          label={t("markerEditor.later")}
          aria-label={t("markerEditor.laterLabel")}
          variant="tinted"
          haptic="selection"
          onPress={() => onNudge(NUDGE_STEP_MS)}
        />
      }
    />
  );
}
