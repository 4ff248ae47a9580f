import Share03Icon from "@hugeicons/core-free-icons/Share03Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useSheet } from "@/components/ui/useSheet";
import type { ExportRequest } from "@/domain/exportRequest";
import type { NumberedMarker } from "@/domain/marker";
import type { Video } from "@/domain/video";

import { useHighlights } from "../hooks/useHighlights";
import { useVideoAvailability } from "../hooks/useVideoAvailability";
import { HighlightSummary } from "./HighlightSummary";
import { AudioSwitch } from "./AudioSwitch";

type HighlightSheetProps = {
  video: Video;
  marker: NumberedMarker;
  onExport: (request: ExportRequest) => void;
  onClosed: () => void;
};

export function HighlightSheet({
  video,
  marker,
  onExport,
  onClosed,
}: HighlightSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const availability = useVideoAvailability(video.id);
  const {
    request,
    ranges: [range],
    audio,
  } = useHighlights(video, { markerId: marker.id });

  const footer = (
    <Button
      label={t("sharing.highlight.confirm")}
      icon={Share03Icon}
      disabled={availability !== "available"}
      onPress={() => sheet.closeThen(() => onExport(request))}
    />
  );

  return (
    <Sheet controller={sheet} title={t("common.shareHighlight")} footer={footer}>
      {range && <HighlightSummary video={video} marker={marker} range={range} />}
      <AudioSwitch {...audio} />
      {availability !== "available" && (
        <Banner tone="warning" message={t(`sharing.noVideo.${availability}`)} />
      )}
    </Sheet>
  );
}
