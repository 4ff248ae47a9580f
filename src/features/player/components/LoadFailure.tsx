import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen background="stage">
      <ScreenHeader title="" onBack={() => navigation.goBack()} />
      <EmptyState
        icon={Alert02Icon}
        tone="danger"
        title={t("player.loadFailed.title")}
        message={t("player.loadFailed.message")}
      >
        <Button label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
