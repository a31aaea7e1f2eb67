import { Component, type ReactNode } from 'react';

import { RestartScreen } from './RestartScreen';

interface ErrorBoundaryProps {
  readonly onError: (error: unknown) => void;
  /** Called when the user presses Restart. The children then mount again. */
  readonly onRestart: () => void;
  readonly children: ReactNode;
}

interface ErrorBoundaryState {
  readonly hasError: boolean;
}

/** Replaces its children with the restart screen when one of them throws while rendering. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  private readonly handleRestart = (): void => {
    this.props.onRestart();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    return this.state.hasError ? (
      <RestartScreen onRestart={this.handleRestart} />
    ) : (
      this.props.children
    );
  }
}
