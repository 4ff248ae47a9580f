import ScissorIcon from "@hugeicons/core-free-icons/ScissorIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { MAX_NOTE_LENGTH } from "@/domain/marker";
import { MAX_TITLE_LENGTH } from "@/domain/video";
import type { PackageSummary } from "@/store/receive/packageSummary";

type TruncationPromptProps = {
  summary: PackageSummary;
  onConfirm: () => void;
  onCancel: () => void;
};

export function TruncationPrompt({
  summary,
  onConfirm,
  onCancel,
}: TruncationPromptProps): ReactElement {
  const { t } = useTranslation();
  const { isTitleTooLong, tooLongNoteCount: count } = summary;
  const sentences = [
    isTitleTooLong && t("receive.truncation.longTitle", { limit: MAX_TITLE_LENGTH }),
    count > 0 && t("receive.truncation.longNotes", { count, limit: MAX_NOTE_LENGTH }),
    t("receive.truncation.effect"),
  ];

  return (
    <EmptyState
      icon={ScissorIcon}
      tone="warning"
      title={t("receive.truncation.title")}
      message={sentences.filter(Boolean).join(" ")}
    >
      <Button label={t("receive.truncation.confirm")} onPress={onConfirm} />
      <Button label={t("common.cancel")} variant="outline" onPress={onCancel} />
    </EmptyState>
  );
}
