import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useAppSelector } from "@/store/hooks";
import { selectIsCameraBusy, selectRecording } from "@/store/recorder/recorderSlice";

/** Keeps the Recorder open until the video is saved, and offers to stop a running recording. */
export function BackGuard({ onStop }: { onStop: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const recording = useAppSelector(selectRecording);
  const isCameraBusy = useAppSelector(selectIsCameraBusy);
  const [videoIdToConfirm, setVideoIdToConfirm] = useState<string | null>(null);
  const videoId = recording.phase === "recording" ? recording.videoId : null;

  usePreventRemove(isCameraBusy, () => setVideoIdToConfirm(videoId));

  if (videoId === null || videoId !== videoIdToConfirm) return null;
  return (
    <ConfirmSheet
      title={t("recorder.confirmStop.title")}
      message={t("recorder.confirmStop.message")}
      confirmLabel={t("recorder.confirmStop.confirm")}
      cancelLabel={t("common.keepGoing")}
      onConfirm={onStop}
      onClosed={() => setVideoIdToConfirm(null)}
    />
  );
}
