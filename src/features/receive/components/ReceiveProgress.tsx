import SecurityCheckIcon from "@hugeicons/core-free-icons/SecurityCheckIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { TaskProgress } from "@/components/media/TaskProgress";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import type { PackageSummary } from "@/store/receive/packageSummary";
import { sizes, spacing } from "@/theme";

import { PackageCard } from "./PackageCard";

type ReceiveProgressProps = {
  /** Null while the package is being opened. */
  summary: PackageSummary | null;
  progress: number;
  onCancel: () => void;
};

export function ReceiveProgress({
  summary,
  progress,
  onCancel,
}: ReceiveProgressProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <PackageCard summary={summary} />
        <TaskProgress
          key={summary ? "importing" : "opening"}
          title={summary ? t("receive.importing") : t("receive.opening")}
          progress={progress}
        />
        <Banner icon={SecurityCheckIcon} message={t("receive.keepOpen")} />
      </ScrollView>
      <Button
        label={t("common.cancel")}
        variant="outline"
        onPress={onCancel}
        style={styles.cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: "center", width: "100%", maxWidth: sizes.maxContentWidth },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  cancel: { marginHorizontal: spacing.xl, marginVertical: spacing.lg },
});
