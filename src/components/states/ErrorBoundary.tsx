import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';

type Props = { children: (hasRecovered: boolean) => ReactNode };
type State = { hasError: boolean; hasRecovered: boolean };

/** Replaces a tree that threw while rendering with a screen that mounts it again. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false, hasRecovered: false };

  static getDerivedStateFromError(): Partial<State> {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children(this.state.hasRecovered);
    return (
      <EmptyState
        icon="alert-circle"
        color="error"
        title="Something went wrong"
        message="Everything you saved is safe."
        action={{
          label: 'Back to my week',
          onPress: () => this.setState({ hasError: false, hasRecovered: true }),
        }}
      />
    );
  }
}
