import { type ComponentProps, type ReactElement, useState } from "react";

import { Button } from "./Button";

type AsyncButtonProps = Omit<ComponentProps<typeof Button>, "isBusy" | "onPress"> & {
  onPress: () => Promise<unknown>;
  onError: (error: unknown) => void;
};

/** A button that is busy until the promise from `onPress` settles. */
export function AsyncButton({ onPress, onError, ...buttonProps }: AsyncButtonProps): ReactElement {
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress(): Promise<void> {
    setIsBusy(true);
    await onPress().catch(onError);
    setIsBusy(false);
  }

  return <Button {...buttonProps} isBusy={isBusy} onPress={() => void handlePress()} />;
}
