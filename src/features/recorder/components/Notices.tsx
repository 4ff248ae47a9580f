import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { isVoiceOff } from "@/domain/listening";
import type { Resolution } from "@/domain/settings";
import { useAppSelector } from "@/store/hooks";
import type { RecorderSession } from "@/store/recorder/recorderSession";
import { selectRecording, selectVoiceStatus } from "@/store/recorder/recorderSlice";
import { spacing } from "@/theme";

import { NoteBar } from "./NoteBar";
import { ReadyPanel } from "./ReadyPanel";
import { StorageBanner } from "./StorageBanner";
import { VoiceOffBanner } from "./VoiceOffBanner";

type NoticesProps = { session: RecorderSession; resolution: Resolution };

/** The banners and panels beside the shutter. They scroll if they do not fit. */
export function Notices({ session, resolution }: NoticesProps): ReactElement {
  const { t } = useTranslation();
  const recording = useAppSelector(selectRecording);
  const voiceStatus = useAppSelector(selectVoiceStatus);
  const isRecording = recording.phase === "recording";

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {recording.phase === "idle" && recording.hasFailed && (
        <Banner
          tone="danger"
          title={t("recorder.recordingFailed.title")}
          message={t("recorder.recordingFailed.message")}
        />
      )}
      {!isRecording && <StorageBanner resolution={resolution} />}
      {isVoiceOff(voiceStatus) && (
        <VoiceOffBanner
          reason={voiceStatus}
          isRecording={isRecording}
          onResolved={session.restartVoice}
        />
      )}
      {isRecording ? <NoteBar /> : <ReadyPanel resolution={resolution} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, alignSelf: "center", width: "100%", maxWidth: 400 },
  content: { gap: spacing.sm },
});
