import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import HardDriveIcon from "@hugeicons/core-free-icons/HardDriveIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { formatByteSize } from "@/i18n/formatters";

import type { ExportFailure } from "../exportState";

type ExportFailureNoticeProps = {
  failure: ExportFailure;
  onRetry: () => void;
  onClose: () => void;
};

export function ExportFailureNotice({
  failure,
  onRetry,
  onClose,
}: ExportFailureNoticeProps): ReactElement {
  const { t } = useTranslation();

  const actions = (
    <>
      <Button label={t("common.retry")} onPress={onRetry} />
      <Button label={t("common.close")} variant="outline" onPress={onClose} />
    </>
  );

  if (failure.code !== "insufficientSpace") {
    return (
      <EmptyState
        icon={Alert02Icon}
        tone="danger"
        title={t("sharing.failed.title")}
        message={t(`sharing.failed.${failure.code}`)}
      >
        {actions}
      </EmptyState>
    );
  }

  const message = t("sharing.insufficientSpace.message", {
    required: formatByteSize(failure.requiredBytes),
    free: formatByteSize(failure.freeBytes),
    shortfall: formatByteSize(failure.requiredBytes - failure.freeBytes),
  });
  return (
    <EmptyState
      icon={HardDriveIcon}
      tone="warning"
      title={t("common.notEnoughSpace")}
      message={message}
    >
      {actions}
    </EmptyState>
  );
}
