import { Component, type ReactNode } from 'react';

import { TroubleScreen } from './TroubleScreen';

interface State {
  crashed: boolean;
}

/** Shows no error text, since that could quote a private record. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <TroubleScreen
        title="Something went wrong"
        caption="Your saved records and drafts are safe."
        onRetry={() => this.setState({ crashed: false })}
      />
    );
  }
}
