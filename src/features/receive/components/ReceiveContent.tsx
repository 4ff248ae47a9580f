import type { ReactElement } from "react";

import { findOmissions } from "../findOmissions";
import type { ReceiveState } from "../hooks/useReceivePackage";
import { OmissionsNotice } from "./OmissionsNotice";
import { ReceiveFailureNotice } from "./ReceiveFailureNotice";
import { ReceiveProgress } from "./ReceiveProgress";
import { TruncationPrompt } from "./TruncationPrompt";

type ReceiveContentProps = {
  state: ReceiveState;
  onOpenVideo: (videoId: string) => void;
  onClose: () => void;
};

export function ReceiveContent({
  state,
  onOpenVideo,
  onClose,
}: ReceiveContentProps): ReactElement | null {
  switch (state.status) {
    case "opening":
      return <ReceiveProgress summary={null} progress={0} onCancel={onClose} />;
    case "confirming":
      return (
        <TruncationPrompt summary={state.summary} onConfirm={state.confirm} onCancel={onClose} />
      );
    case "importing":
      return (
        <ReceiveProgress summary={state.summary} progress={state.progress} onCancel={onClose} />
      );
    case "failed":
      return (
        <ReceiveFailureNotice failure={state.failure} onRetry={state.retry} onClose={onClose} />
      );
    case "done": {
      const { videoId } = state.result;
      const omissions = findOmissions(state.result);
      return (
        omissions && <OmissionsNotice omissions={omissions} onOpen={() => onOpenVideo(videoId)} />
      );
    }
  }
}
