import { Component } from 'react';

import { Header } from '../layout/Header.js';
import { Screen } from '../layout/Screen.js';
import { ErrorState } from './ErrorState.js';

/** Shows a recovery screen after a render error. Retrying mounts `children` afresh. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen header={<Header title="Pitcart" />}>
        <ErrorState
          title="Something broke"
          message="This screen could not be shown. Your records and pending changes are safe."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
