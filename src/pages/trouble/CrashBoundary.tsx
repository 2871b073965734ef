import { Component, type ReactNode } from 'react';

import { TroubleScreen } from './TroubleScreen';
import { reportError } from '../../domain/errors';
import { technicalCause } from '../../domain/technicalCause';

interface State {
  cause: string | null;
}

export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { cause: null };

  static getDerivedStateFromError(error: unknown): State {
    return { cause: technicalCause(error) };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override render(): ReactNode {
    if (this.state.cause === null) return this.props.children;
    return (
      <TroubleScreen
        title="Something went wrong"
        caption="Your saved records and drafts are safe."
        cause={this.state.cause}
        onRetry={() => this.setState({ cause: null })}
      />
    );
  }
}
