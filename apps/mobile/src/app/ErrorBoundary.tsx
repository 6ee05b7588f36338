import { Component, type ReactNode } from 'react';

import { FailureScreen } from './Failure.screen';

/** Catches a rendering error. A retry mounts `children` from the start. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <FailureScreen
        problem="renderFailed"
        onRetry={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}
