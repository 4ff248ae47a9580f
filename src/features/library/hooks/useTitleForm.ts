import { useState } from "react";
import { useTranslation } from "react-i18next";

import { normalizeTitle } from "@/domain/library";
import { logError } from "@/lib/logError";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectVideo } from "@/store/videos/videosSlice";
import { updateVideo } from "@/store/videos/videoThunks";

type TitleForm = {
  storedTitle: string;
  title: string;
  error: string | null;
  /** False for a blank title, which has no text to lose. */
  hasChanges: boolean;
  changeTitle: (title: string) => void;
  submitTitle: () => Promise<void>;
};

/** Renames a video, and calls `onStored` once the database has the change. */
export function useTitleForm(videoId: string, onStored: () => void): TitleForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const storedTitle = useAppSelector((state) => selectVideo(state, videoId)?.title ?? "");
  const [title, setTitle] = useState(storedTitle);
  const [error, setError] = useState<string | null>(null);
  const normalizedTitle = normalizeTitle(title);

  function changeTitle(nextTitle: string): void {
    setTitle(nextTitle);
    setError(null);
  }

  async function submitTitle(): Promise<void> {
    if (normalizedTitle === "") {
      setError(t("library.rename.required"));
      return;
    }
    try {
      await dispatch(updateVideo(videoId, { title: normalizedTitle }));
      onStored();
    } catch (saveError) {
      logError("saveTitle", saveError);
      setError(t("common.saveFailed"));
    }
  }

  const hasChanges = normalizedTitle !== "" && normalizedTitle !== storedTitle;
  return { storedTitle, title, error, hasChanges, changeTitle, submitTitle };
}
