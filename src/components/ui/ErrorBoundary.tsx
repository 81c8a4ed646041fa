import { Component, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a crashed subtree with a retry screen; React logs the error. Needs a `SafeAreaProvider` above it. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          message={i18n.t('states.crashMessage')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
