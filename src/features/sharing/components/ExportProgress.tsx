import SecurityCheckIcon from "@hugeicons/core-free-icons/SecurityCheckIcon";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TaskProgress } from "@/components/media/TaskProgress";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";

import { ExportLayout } from "./ExportLayout";

type ExportProgressProps = {
  preview: ReactNode;
  title: string;
  progress: number;
  canCancel: boolean;
  onCancel: () => void;
};

export function ExportProgress({
  preview,
  title,
  progress,
  canCancel,
  onCancel,
}: ExportProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ExportLayout
      preview={preview}
      footer={
        <Button
          label={t("common.cancel")}
          variant="outline"
          disabled={!canCancel}
          onPress={onCancel}
        />
      }
    >
      <TaskProgress title={title} progress={progress} />
      <Banner icon={SecurityCheckIcon} message={t("sharing.running.keepOpen")} />
    </ExportLayout>
  );
}
