import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import type { IconSource } from "./Icon";

type FailureStateProps = {
  title: string;
  message: string;
  icon?: IconSource;
  tone?: "danger" | "warning";
  onRetry: () => void;
};

export function FailureState({
  title,
  message,
  icon = Alert02Icon,
  tone = "danger",
  onRetry,
}: FailureStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState icon={icon} tone={tone} title={title} message={message}>
      <Button label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
