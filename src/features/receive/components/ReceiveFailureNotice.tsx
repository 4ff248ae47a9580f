import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import FileCorruptIcon from "@hugeicons/core-free-icons/FileCorruptIcon";
import HardDriveIcon from "@hugeicons/core-free-icons/HardDriveIcon";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { IconSource } from "@/components/ui/Icon";
import type { Tone } from "@/components/ui/tones";
import { formatByteSize } from "@/i18n/formatters";

import type { ReceiveFailure } from "../receiveFailure";

type ReceiveFailureNoticeProps = {
  failure: ReceiveFailure;
  onRetry: () => void;
  onClose: () => void;
};

type Presentation = { icon: IconSource; tone: Tone; canRetry: boolean };

const PRESENTATIONS: Record<ReceiveFailure["code"], Presentation> = {
  invalidPackage: { icon: FileCorruptIcon, tone: "danger", canRetry: false },
  sourceUnavailable: { icon: AlertCircleIcon, tone: "danger", canRetry: false },
  insufficientSpace: { icon: HardDriveIcon, tone: "warning", canRetry: true },
  storageFull: { icon: HardDriveIcon, tone: "warning", canRetry: true },
  unknown: { icon: AlertCircleIcon, tone: "danger", canRetry: true },
};

function getMessage(failure: ReceiveFailure, t: TFunction): string {
  switch (failure.code) {
    case "invalidPackage":
      return t(`receive.invalidPackage.causes.${failure.cause}`);
    case "insufficientSpace":
      return t("receive.insufficientSpace.message", {
        required: formatByteSize(failure.requiredBytes),
        free: formatByteSize(failure.freeBytes),
      });
    default:
      return t(`receive.${failure.code}.message`);
  }
}

export function ReceiveFailureNotice({
  failure,
  onRetry,
  onClose,
}: ReceiveFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, canRetry } = PRESENTATIONS[failure.code];

  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t(`receive.${failure.code}.title`)}
      message={getMessage(failure, t)}
    >
      {canRetry && <Button label={t("common.retry")} onPress={onRetry} />}
      <Button
        label={t("common.close")}
        variant={canRetry ? "outline" : "filled"}
        onPress={onClose}
      />
    </EmptyState>
  );
}
