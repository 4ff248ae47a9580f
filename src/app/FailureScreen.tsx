import type { ReactElement } from "react";

import { FailureState } from "@/components/ui/FailureState";
import { Screen } from "@/components/ui/Screen";

type FailureScreenProps = { title: string; message: string; onRetry: () => void };

export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <Screen>
      <FailureState title={title} message={message} onRetry={onRetry} />
    </Screen>
  );
}
