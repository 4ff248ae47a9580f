import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import type { ExportKind } from "@/domain/exportJob";
import { formatByteSize } from "@/i18n/formatters";
import type { ExportOutput } from "@/store/exports/runExport";

import { useShareOutput } from "../hooks/useShareOutput";
import { ExportLayout } from "./ExportLayout";
import { GalleryBanner } from "./GalleryBanner";
import { StatusMessage } from "./StatusMessage";

type ExportResultProps = {
  preview: ReactNode;
  kind: ExportKind;
  output: ExportOutput;
  onDone: () => void;
};

export function ExportResult({ preview, kind, output, onDone }: ExportResultProps): ReactElement {
  const { t } = useTranslation();
  const shareOutput = useShareOutput();
  const { outputPath, sizeBytes, galleryOutcome } = output;
  const fileName = outputPath.slice(outputPath.lastIndexOf("/") + 1);

  const footer = (
    <ButtonRow>
      <Button
        label={t("sharing.done.share")}
        variant="outline"
        onPress={() => shareOutput(output)}
      />
      <Button label={t("common.done")} onPress={onDone} />
    </ButtonRow>
  );

  return (
    <ExportLayout preview={preview} footer={footer}>
      <StatusMessage
        icon={Tick02Icon}
        tone="success"
        title={t(`sharing.kinds.${kind}.done`)}
        message={t("sharing.done.file", { fileName, size: formatByteSize(sizeBytes) })}
      />
      {galleryOutcome !== null && <GalleryBanner output={output} initialOutcome={galleryOutcome} />}
      {kind === "package" && <Banner message={t("sharing.done.packageHint")} />}
    </ExportLayout>
  );
}
