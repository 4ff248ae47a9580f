import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FailureState } from "@/components/ui/FailureState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen background="stage">
      <ScreenHeader title="" onBack={() => navigation.goBack()} />
      <FailureState
        title={t("player.loadFailed.title")}
        message={t("player.loadFailed.message")}
        onRetry={onRetry}
      />
    </Screen>
  );
}
