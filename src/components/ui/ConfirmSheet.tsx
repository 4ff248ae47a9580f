import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import type { LabeledAction } from "./labeledAction";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";
import { useSheet } from "./useSheet";

type ConfirmSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A third choice, above Cancel and the confirming button. */
  alternative?: LabeledAction;
  onConfirm: () => void;
  /** Called for every outcome, before `onConfirm` or `alternative.onPress`. */
  onClosed: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  alternative,
  onConfirm,
  onClosed,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);

  // An input in the sheet underneath must not keep receiving text.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // A sheet inside a route causes no screen change that a screen reader would announce.
  useAnnouncement(title);

  const footer = (
    <>
      {alternative && (
        <Button
          label={alternative.label}
          variant="tinted"
          onPress={() => sheet.closeThen(alternative.onPress)}
        />
      )}
      <ButtonRow>
        <Button label={cancelLabel ?? t("common.cancel")} variant="outline" onPress={sheet.close} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "filled"}
          onPress={() => sheet.closeThen(onConfirm)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet controller={sheet} title={title} footer={footer}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
