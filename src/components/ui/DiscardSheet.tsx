import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "./ConfirmSheet";

type DiscardSheetProps = {
  title?: string;
  message: string;
  cancelLabel?: string;
  onDiscard: () => void;
  /** Called for both outcomes, before `onDiscard`. */
  onClosed: () => void;
};

/** Confirms that an editor may close without saving its changes. */
export function DiscardSheet({
  title,
  message,
  cancelLabel,
  onDiscard,
  onClosed,
}: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      title={title ?? t("common.discard.title")}
      message={message}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={cancelLabel ?? t("common.discard.cancel")}
      isDestructive
      onConfirm={onDiscard}
      onClosed={onClosed}
    />
  );
}
