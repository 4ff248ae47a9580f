import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { logError } from "@/lib/logError";
import { retryGallerySave, type GalleryOutcome } from "@/store/exports/galleryOutput";
import type { ExportOutput } from "@/store/exports/runExport";
import { useAppDispatch } from "@/store/hooks";

type GalleryBannerProps = { output: ExportOutput; initialOutcome: GalleryOutcome };

export function GalleryBanner({ output, initialOutcome }: GalleryBannerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<GalleryOutcome | "saving">(initialOutcome);
  const message = t(`sharing.gallery.${status}`);

  function saveToGallery(): void {
    setStatus("saving");
    dispatch(retryGallerySave(output))
      .then(setStatus)
      .catch((error: unknown) => {
        logError("retryGallerySave", error);
        setStatus("unknown");
      });
  }

  if (status === "saved") return <Banner tone="success" message={message} />;
  if (status === "saving") return <Banner message={message} />;
  return (
    <Banner
      tone="warning"
      message={message}
      action={{ label: t("common.saveToGallery"), onPress: saveToGallery }}
    />
  );
}
