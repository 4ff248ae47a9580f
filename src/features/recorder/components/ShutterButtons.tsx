import { DateTime } from "luxon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { ScalePressable } from "@/components/ui/ScalePressable";
import { DATE_OPTIONS } from "@/i18n/formatters";
import { useAppSelector } from "@/store/hooks";
import type { RecorderSession } from "@/store/recorder/recorderSession";
import {
  selectCameraStatus,
  selectIsCameraBusy,
  selectStorageLevel,
} from "@/store/recorder/recorderSlice";
import { createThemedStyles, radii, shadows, useTheme } from "@/theme";

type ShutterButtonProps = { session: RecorderSession };

export function RecordButton({ session }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isStarting = useAppSelector(selectIsCameraBusy);
  const canRecord = useAppSelector(
    (state) => selectCameraStatus(state) === "ready" && selectStorageLevel(state) !== "full",
  );

  function startRecording(): void {
    const now = DateTime.local(DATE_OPTIONS);
    const titleValues = { weekday: now.toFormat("cccc"), time: now.toFormat("HH:mm") };
    session.startRecording(t("recorder.defaultTitle", titleValues));
  }

  return (
    <ScalePressable
      aria-label={t("recorder.controls.start")}
      aria-busy={isStarting}
      haptic="medium"
      disabled={!canRecord || isStarting}
      isDimmed={!canRecord}
      onPress={startRecording}
      style={[styles.ring, styles.recordRing]}
    >
      <View style={styles.recordDisc}>
        {isStarting && <ActivityIndicator color={colors.onStage} />}
      </View>
    </ScalePressable>
  );
}

export function StopButton({ session }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={t("recorder.controls.stop")}
      haptic="medium"
      onPress={() => session.stopRecording(null)}
      style={[styles.ring, styles.stopRing]}
    >
      <View style={styles.stopSquare} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.onStage,
    backgroundColor: colors.stageShade,
    boxShadow: shadows.md,
  },
  recordRing: { width: 80, height: 80 },
  recordDisc: {
    alignItems: "center",
    justifyContent: "center",
    width: 64,
    height: 64,
    borderRadius: radii.pill,
    backgroundColor: colors.record,
  },
  stopRing: { width: 64, height: 64 },
  stopSquare: { width: 24, height: 24, borderRadius: 6, backgroundColor: colors.recordDot },
}));
