import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PhotoSelection } from './usePhotoSelection';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/notices/Notice';
import { countOf } from '../../domain/text';
import type { PhotoSharing } from '../../hooks/usePhotoSharing';
import { layout } from '../../theme/layout';

interface Props {
  selection: PhotoSelection;
  sharing: PhotoSharing;
}

export function SelectionBar({ selection, sharing }: Props): ReactElement {
  const { chosen } = selection;
  if (chosen === null) return <Button label="Select" icon="check" onPress={selection.start} />;
  return (
    <>
      <Notice tone="warning" says={!sharing.failure && selection.failure} />
      <Notice says={sharing.failure} />
      <View style={layout.wrap}>
        <Button label="Select all" tone="onPage" grow={1} onPress={selection.chooseAll} />
        <Button
          label={chosen.length > 0 ? `Share ${countOf(chosen.length, 'photo')}` : 'Share'}
          icon="export"
          grow={4}
          disabled={chosen.length === 0}
          busy={sharing.busy}
          onPress={() => sharing.share(chosen)}
        />
      </View>
    </>
  );
}
