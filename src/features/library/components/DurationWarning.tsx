import Timer02Icon from "@hugeicons/core-free-icons/Timer02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { IconBadge } from "@/components/ui/IconBadge";
import { formatDuration } from "@/domain/timecode";
import type { Video } from "@/domain/video";
import { useMarkers } from "@/store/markers/useMarkers";

import { SheetMessage } from "./SheetMessage";

type DurationWarningProps = { video: Video; replacementDurationMs: number };

export function DurationWarning({
  video,
  replacementDurationMs,
}: DurationWarningProps): ReactElement {
  const { t } = useTranslation();
  const markers = useMarkers(video.id);
  const pastEndCount = markers.filter(({ timeMs }) => timeMs > replacementDurationMs).length;

  return (
    <>
      <SheetMessage
        graphic={<IconBadge icon={Timer02Icon} tone="warning" />}
        title={t("library.relink.differentLength")}
        message={t("library.relink.lengths", {
          original: formatDuration(video.durationMs),
          replacement: formatDuration(replacementDurationMs),
        })}
      />
      {pastEndCount > 0 && (
        <Banner
          tone="warning"
          message={t("library.relink.markersPastEnd", { count: pastEndCount })}
        />
      )}
    </>
  );
}
