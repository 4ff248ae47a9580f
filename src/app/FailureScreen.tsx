import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

type FailureScreenProps = { title: string; message: string; onRetry: () => void };

export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState icon={Alert02Icon} tone="danger" title={title} message={message}>
        <Button label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
