import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/frames/Screen';
import { Welcome } from '../../components/frames/Welcome';

interface Props {
  title: string;
  caption: string;
  busy?: boolean;
  onRetry: () => void;
  children?: ReactNode;
}

export function TroubleScreen({ title, caption, busy, onRetry, children }: Props): ReactElement {
  return (
    <Screen footer={<Button label="Try again" icon="repeat" busy={busy} onPress={onRetry} />}>
      <Welcome title={title} caption={caption} airy />
      {children}
    </Screen>
  );
}
