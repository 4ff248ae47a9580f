import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TimeText } from "@/components/ui/TimeText";
import { formatDuration } from "@/domain/timecode";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";

const REFRESH_INTERVAL_MS = 100;

export function ElapsedTime({ getElapsedMs }: { getElapsedMs: () => number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [timeText, setTimeText] = useState(() => formatDuration(getElapsedMs()));

  useEffect(() => {
    const intervalId = setInterval(
      () => setTimeText(formatDuration(getElapsedMs())),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [getElapsedMs]);

  return (
    <View style={styles.pill}>
      <View style={styles.dot} />
      <TimeText
        text={timeText}
        variant="title"
        color="onStage"
        aria-label={t("recorder.controls.elapsedTime", { time: timeText })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    height: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.stagePill,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.recordDot },
}));
