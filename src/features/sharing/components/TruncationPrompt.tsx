import TextWrapIcon from "@hugeicons/core-free-icons/TextWrapIcon";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";

import { ExportLayout } from "./ExportLayout";
import { StatusMessage } from "./StatusMessage";

type TruncationPromptProps = {
  preview: ReactNode;
  captionCount: number;
  onConfirm: () => void;
  onCancel: () => void;
};

export function TruncationPrompt({
  preview,
  captionCount,
  onConfirm,
  onCancel,
}: TruncationPromptProps): ReactElement {
  const { t } = useTranslation();

  const footer = (
    <ButtonRow>
      <Button label={t("common.cancel")} variant="outline" onPress={onCancel} />
      <Button label={t("sharing.truncation.confirm")} onPress={onConfirm} />
    </ButtonRow>
  );

  return (
    <ExportLayout preview={preview} footer={footer}>
      <StatusMessage
        icon={TextWrapIcon}
        tone="warning"
        title={t("sharing.truncation.title", { count: captionCount })}
        message={t("sharing.truncation.message")}
      />
    </ExportLayout>
  );
}
