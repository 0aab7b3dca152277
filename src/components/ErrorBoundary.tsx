import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Offered beside "Try again", for a screen that fails on every render. */
  onGoBack?(): void;
}

/** Replaces content that failed to render, so that the rest of the app stays usable. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    const { children, onGoBack } = this.props;
    if (!this.state.hasFailed) return children;
    return (
      <EmptyState
        icon="warning-outline"
        title="This screen ran into a problem"
        description="Your chats and drafts are safe, and your agents keep running."
      >
        <Button label="Try again" isCompact onPress={() => this.setState({ hasFailed: false })} />
        {onGoBack && <Button label="Go back" variant="secondary" isCompact onPress={onGoBack} />}
      </EmptyState>
    );
  }
}
