import File02Icon from "@hugeicons/core-free-icons/File02Icon";
import ScissorIcon from "@hugeicons/core-free-icons/ScissorIcon";
import SentIcon from "@hugeicons/core-free-icons/SentIcon";
import SubtitleIcon from "@hugeicons/core-free-icons/SubtitleIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconSource } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import type { ExportKind } from "@/domain/exportJob";
import type { ExportRequest } from "@/domain/exportRequest";

import { getUnavailableReason, type ShareConditions } from "../getUnavailableReason";

type ExportRowProps = {
  request: ExportRequest;
  /** Replaced by the reason while the export is unavailable. */
  subtitle: string;
  conditions: ShareConditions;
  onExport: (request: ExportRequest) => void;
};

const KIND_ICONS: Record<ExportKind, IconSource> = {
  report: File02Icon,
  highlights: ScissorIcon,
  burnIn: SubtitleIcon,
  package: SentIcon,
};

export function ExportRow({
  request,
  subtitle,
  conditions,
  onExport,
}: ExportRowProps): ReactElement {
  const { t } = useTranslation();
  const reason = getUnavailableReason(request.kind, conditions);

  return (
    <ListRow
      icon={KIND_ICONS[request.kind]}
      title={t(`sharing.kinds.${request.kind}.title`)}
      subtitle={reason === null ? subtitle : t(`sharing.unavailable.${reason}`)}
      disabled={reason !== null}
      hasChevron
      onPress={() => onExport(request)}
    />
  );
}
