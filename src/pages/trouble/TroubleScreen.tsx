import { useState, type ReactElement, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/buttons/Button';
import { TextLink } from '../../components/buttons/TextLink';
import { Card } from '../../components/cards/Card';
import { InView } from '../../components/frames/InView';
import { Screen } from '../../components/frames/Screen';
import { Welcome } from '../../components/frames/Welcome';

interface Props {
  title: string;
  caption: string;
  /** From `technicalCause`, since this screen shows without the password. */
  cause: string;
  busy?: boolean;
  onRetry: () => void;
  sheet?: ReactNode;
  children?: ReactNode;
}

export function TroubleScreen({
  title,
  caption,
  cause,
  busy,
  onRetry,
  sheet,
  children,
}: Props): ReactElement {
  const [showsCause, setShowsCause] = useState(false);
  return (
    <Screen
      sheet={sheet}
      footer={<Button label="Try again" icon="repeat" busy={busy} onPress={onRetry} />}
    >
      <Welcome title={title} caption={caption} airy={!children} />
      {children}
      {showsCause ? (
        <InView when>
          <Card>
            <AppText variant="caption" selectable>
              {cause}
            </AppText>
          </Card>
        </InView>
      ) : (
        <TextLink label="Details" onPress={() => setShowsCause(true)} />
      )}
    </Screen>
  );
}
