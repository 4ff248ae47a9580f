import { Component, type PropsWithChildren, type ReactNode } from "react";

import { i18n } from "@/i18n";

import { FailureScreen } from "./FailureScreen";

type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title={i18n.t("app.crash.title")}
        message={i18n.t("app.crash.message")}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
