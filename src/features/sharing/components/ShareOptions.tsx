import Copy01Icon from "@hugeicons/core-free-icons/Copy01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { LIST_ROW_LABEL_INSET, ListRow } from "@/components/ui/ListRow";
import type { ExportRequest, MarkerSelection } from "@/domain/exportRequest";
import { getTotalDurationMs } from "@/domain/highlights";
import { formatDuration } from "@/domain/timecode";
import type { Video } from "@/domain/video";
import { formatByteSize } from "@/i18n/formatters";
import { spacing } from "@/theme";

import type { ShareConditions } from "../getUnavailableReason";
import { useHighlights } from "../hooks/useHighlights";
import { ExportRow } from "./ExportRow";
import { ShareSection } from "./ShareSection";
import { AudioSwitch } from "./AudioSwitch";

type ShareOptionsProps = {
  video: Video;
  selection: MarkerSelection;
  conditions: ShareConditions;
  onCopy: () => void;
  onExport: (request: ExportRequest) => void;
  onOpenNoteFiles: () => void;
};

export function ShareOptions({
  video,
  selection,
  conditions,
  onCopy,
  onExport,
  onOpenNoteFiles,
}: ShareOptionsProps): ReactElement {
  const { t } = useTranslation();
  const highlights = useHighlights(video, selection);
  const { hasMarkers, hasVideo } = conditions;
  const videoId = video.id;
  const rowProps = { conditions, onExport };

  return (
    <>
      <ShareSection title={t("sharing.sections.notes")}>
        <ListRow
          icon={Copy01Icon}
          title={t("sharing.copy.title")}
          subtitle={t(hasMarkers ? "sharing.copy.subtitle" : "sharing.unavailable.noMarkers")}
          disabled={!hasMarkers}
          hasChevron
          onPress={onCopy}
        />
        <ExportRow
          {...rowProps}
          request={{ kind: "report", videoId, selection }}
          subtitle={t("sharing.kinds.report.subtitle")}
        />
      </ShareSection>
      <ShareSection title={t("sharing.sections.video")}>
        <ExportRow
          {...rowProps}
          request={highlights.request}
          subtitle={t("sharing.kinds.highlights.subtitle", {
            duration: formatDuration(getTotalDurationMs(highlights.ranges)),
          })}
        />
        {hasMarkers && hasVideo && <AudioSwitch {...highlights.audio} style={styles.audio} />}
        <ExportRow
          {...rowProps}
          request={{ kind: "burnIn", videoId }}
          subtitle={t("sharing.kinds.burnIn.subtitle")}
        />
        <ExportRow
          {...rowProps}
          request={{ kind: "package", videoId }}
          subtitle={t("sharing.kinds.package.subtitle", { size: formatByteSize(video.sizeBytes) })}
        />
        {hasMarkers && (
          <Button
            label={t("sharing.noteFiles.open")}
            variant="text"
            size="medium"
            onPress={onOpenNoteFiles}
          />
        )}
      </ShareSection>
    </>
  );
}

const styles = StyleSheet.create({
  // The indent shows that the switch applies to the row above it only.
  audio: { marginLeft: LIST_ROW_LABEL_INSET, marginBottom: spacing.xs },
});
