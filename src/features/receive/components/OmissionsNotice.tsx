import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { PackageOmissions } from "@/store/receive/receivedMarkers";
import { spacing } from "@/theme";

type OmissionsNoticeProps = { omissions: PackageOmissions; onOpen: () => void };

export function OmissionsNotice({ omissions, onOpen }: OmissionsNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { pastEndMarkerCount, invalidDrawingCount } = omissions;

  return (
    <EmptyState
      icon={CheckmarkCircle02Icon}
      tone="success"
      title={t("receive.outcomes.imported")}
      message={t("receive.omissions.message")}
    >
      {pastEndMarkerCount > 0 && (
        <Banner
          tone="warning"
          title={t("receive.omissions.pastEndTitle", { count: pastEndMarkerCount })}
          message={t("common.timePastEnd")}
        />
      )}
      {invalidDrawingCount > 0 && (
        <Banner
          tone="warning"
          title={t("receive.omissions.drawingTitle", { count: invalidDrawingCount })}
          message={t("receive.omissions.drawingMessage", { count: invalidDrawingCount })}
        />
      )}
      <Button label={t("receive.omissions.open")} onPress={onOpen} style={styles.open} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ open: { marginTop: spacing.lg } });
