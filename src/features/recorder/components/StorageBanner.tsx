import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { estimateRecordableMs, getStorageLevel } from "@/domain/recordingStorage";
import type { Resolution } from "@/domain/settings";
import { formatByteSize, formatHoursAndMinutes } from "@/i18n/formatters";
import { useAppSelector } from "@/store/hooks";
import { selectFreeBytes } from "@/store/recorder/recorderSlice";

export function StorageBanner({ resolution }: { resolution: Resolution }): ReactElement | null {
  const { t } = useTranslation();
  const freeBytes = useAppSelector(selectFreeBytes);
  const level = getStorageLevel(freeBytes);
  if (level === "sufficient") return null;

  return (
    <Banner
      tone={level === "full" ? "danger" : "warning"}
      title={t(`recorder.storage.${level}.title`)}
      message={t(`recorder.storage.${level}.message`, {
        size: formatByteSize(freeBytes),
        duration: formatHoursAndMinutes(estimateRecordableMs(freeBytes, resolution)),
      })}
    />
  );
}
