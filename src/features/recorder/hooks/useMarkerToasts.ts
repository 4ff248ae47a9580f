import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useHaptics } from "@/components/ui/HapticsProvider";
import { useToast } from "@/components/ui/ToastProvider";
import { formatDuration } from "@/domain/timecode";
import { useAppSelector } from "@/store/hooks";
import { selectMarkerFeedback } from "@/store/recorder/recorderSlice";

export function useMarkerToasts(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const playHaptic = useHaptics();
  const feedback = useAppSelector(selectMarkerFeedback);

  useEffect(() => {
    if (!feedback) return;
    if (feedback.type === "added" || feedback.type === "merged") {
      const values = { number: feedback.markerNumber, time: formatDuration(feedback.timeMs) };
      showToast({ message: t(`recorder.feedback.${feedback.type}`, values), tone: "marker" });
      playHaptic("light");
    } else {
      showToast({ message: t(`recorder.feedback.${feedback.type}`), tone: "error" });
    }
  }, [feedback, playHaptic, showToast, t]);
}
