import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { useToast } from "@/components/ui/ToastProvider";
import { useFailureToast } from "@/components/ui/useFailureToast";
import { useAppDispatch, useAppSelector, useAppStore } from "@/store/hooks";
import { requestGallerySave } from "@/store/videos/galleryThunks";
import { selectIsSavingToGallery } from "@/store/videos/videoFilesSlice";
import { selectVideo } from "@/store/videos/videosSlice";
import { updateVideo } from "@/store/videos/videoThunks";

import { useReview } from "../hooks/useReview";

type VideoBannerProps = {
  /** Lasts until the Player closes: the banner returns while the app holds the only copy. */
  isGalleryFailureDismissed: boolean;
  onDismissGalleryFailure: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Explains an automatic stop, then a failed gallery save: one at a time, to leave room. */
export function VideoBanner({
  isGalleryFailureDismissed,
  onDismissGalleryFailure,
  style,
}: VideoBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const reportFailure = useFailureToast("video banner action");
  const { id, stopReason, gallerySaveFailure } = useReview().video;
  const isSaving = useAppSelector((state) => selectIsSavingToGallery(state, id));

  async function saveToGallery(): Promise<void> {
    await dispatch(requestGallerySave(id));
    const failure = selectVideo(store.getState(), id)?.gallerySaveFailure;
    if (failure === null) {
      showToast({ message: t("common.savedToGallery"), tone: "success" });
    } else if (failure !== "galleryDenied") {
      showToast({ message: t("player.gallery.failed"), tone: "error" });
    }
  }

  if (stopReason !== null) {
    return (
      <Banner
        tone={stopReason === "storage" ? "warning" : "info"}
        title={t(`player.stopReason.${stopReason}.title`)}
        message={t(`player.stopReason.${stopReason}.message`)}
        style={style}
        onDismiss={() => void dispatch(updateVideo(id, { stopReason: null })).catch(reportFailure)}
      />
    );
  }
  if (gallerySaveFailure === null || isGalleryFailureDismissed) return null;
  if (isSaving) return <Banner message={t("common.savingToGallery")} style={style} />;

  return (
    <Banner
      tone="warning"
      title={t("player.gallery.title")}
      message={t(`player.gallery.${gallerySaveFailure}`)}
      action={{
        label: t("common.saveToGallery"),
        onPress: () => void saveToGallery().catch(reportFailure),
      }}
      style={style}
      onDismiss={onDismissGalleryFailure}
    />
  );
}
