import { Component, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Welcome } from '../../components/Welcome';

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
      <Screen
        footer={
          <Button
            label="Try again"
            icon="repeat"
            onPress={() => this.setState({ crashed: false })}
          />
        }
      >
        <Welcome
          title="Something went wrong"
          caption="Your saved records and drafts are safe."
          airy
        />
      </Screen>
    );
  }
}
