import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { CloseRoute } from "@/components/ui/CloseRoute";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useToast } from "@/components/ui/ToastProvider";
import { useFailureToast } from "@/components/ui/useFailureToast";
import { getDeletionOutcome } from "@/domain/library";
import { useAppDispatch, useAppSelector, useAppStore } from "@/store/hooks";
import { checkVideos } from "@/store/library/accessThunks";
import { requestGallerySave } from "@/store/videos/galleryThunks";
import { selectIsSavingToGallery } from "@/store/videos/videoFilesSlice";
import { selectVideo } from "@/store/videos/videosSlice";
import { deleteVideo } from "@/store/videos/videoThunks";

import { VideoCard } from "../components/VideoCard";

export function DeleteVideoScreen({
  navigation,
  route,
}: ReactNavigation.ScreenProps<"DeleteVideo">): ReactElement {
  const { videoId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useToast();
  const reportFailure = useFailureToast("deleteVideo", t("library.delete.failed"));
  const video = useAppSelector((state) => selectVideo(state, videoId));
  const isSaving = useAppSelector((state) => selectIsSavingToGallery(state, videoId));

  // The message must not promise a gallery copy that was deleted after the last check.
  useEffect(() => {
    void dispatch(checkVideos([videoId]));
  }, [dispatch, videoId]);

  async function confirmDeletion(): Promise<void> {
    navigation.popTo("Tabs");
    try {
      await dispatch(deleteVideo(videoId));
      showToast({ message: t("library.delete.done") });
    } catch (error) {
      reportFailure(error);
    }
  }

  async function saveToGallery(): Promise<void> {
    await dispatch(requestGallerySave(videoId));
    const { galleryAssetId, gallerySaveFailure } = selectVideo(store.getState(), videoId) ?? {};
    const result = galleryAssetId ? "done" : (gallerySaveFailure ?? "galleryDenied");
    showToast({
      message: t(`library.gallerySave.${result}`),
      tone: result === "done" ? "success" : "error",
    });
  }

  if (!video) return <CloseRoute />;

  const outcome = getDeletionOutcome(video);
  const isOnlyCopy = outcome === "onlyCopyDeleted";
  const saveAction = {
    label: t("common.saveToGallery"),
    onPress: () => void saveToGallery(),
  };

  return (
    <ConfirmSheet
      title={t(`library.delete.${outcome}.title`)}
      message={t(`library.delete.${outcome}.message`)}
      confirmLabel={t(
        outcome === "alreadyMissing" ? "library.delete.removeVideo" : "common.delete",
      )}
      alternative={isOnlyCopy && !isSaving ? saveAction : undefined}
      isDestructive
      onConfirm={() => void confirmDeletion()}
      onClosed={navigation.goBack}
    >
      <VideoCard video={video} />
      {isOnlyCopy && isSaving && <Banner message={t("library.gallerySave.running")} />}
    </ConfirmSheet>
  );
}
