import { Component, type ReactNode } from 'react';

import { RestartScreen } from './RestartScreen';

interface ErrorBoundaryProps {
  readonly onError: (error: unknown) => void;
  /** Called when the user presses Restart. It must mount a new boundary. */
  readonly onRestart: () => void;
  readonly children: ReactNode;
}

interface ErrorBoundaryState {
  readonly hasError: boolean;
  readonly error?: unknown;
}

/** Replaces its children with the restart screen when one of them throws while rendering. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { hasError: true, error };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <RestartScreen error={this.state.error} onRestart={this.props.onRestart} />
    ) : (
      this.props.children
    );
  }
}
