import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatTimeLeft } from "@/i18n/formatters";
import { spacing } from "@/theme";

import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import { useRemainingMs } from "./useRemainingMs";

type TaskProgressProps = {
  title: string;
  /** From 0 to 1. */
  progress: number;
};

/** Shows the progress of one long task. Remount it with a new `key` to restart the estimate. */
export function TaskProgress({ title, progress }: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  const remainingMs = useRemainingMs(progress);

  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" color="heading" style={styles.title}>
          {title}
        </Text>
        <Text variant="display" color="heading">
          {t("common.percent", { percent: Math.round(progress * 100) })}
        </Text>
      </View>
      <ProgressBar progress={progress} label={title} />
      <Text color="textMuted">
        {remainingMs === null ? t("common.timeLeft.estimating") : formatTimeLeft(remainingMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  titleRow: { flexDirection: "row", alignItems: "baseline", gap: spacing.md },
  title: { flex: 1 },
});
