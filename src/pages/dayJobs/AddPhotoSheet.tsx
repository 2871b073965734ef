import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PhotoPicking } from './usePhotoPicking';
import { Button } from '../../components/buttons/Button';
import { TextLink } from '../../components/buttons/TextLink';
import { Notice } from '../../components/notices/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { countOf } from '../../domain/text';
import { layout } from '../../theme/layout';

const ADVICE = {
  denied: 'Tap Camera to be asked again, turn it on in Settings, or choose from the album.',
  blocked: 'Turn it on in Settings, or choose from the album.',
};

interface Props {
  freeSlots: number | undefined;
  picking: PhotoPicking;
  onClose: () => void;
}

export function AddPhotoSheet({ freeSlots, picking, onClose }: Props): ReactElement {
  const { cameraRefusal } = picking;
  return (
    <Sheet
      title="Add photo"
      caption={
        freeSlots === undefined
          ? undefined
          : `${countOf(freeSlots, 'more fits', 'more fit')} on this job.`
      }
      onClose={onClose}
    >
      <Notice
        tone="warning"
        says={cameraRefusal && { message: 'Camera access is off', detail: ADVICE[cameraRefusal] }}
      >
        <Button
          label="Open settings"
          icon="settings"
          tone="onPage"
          onPress={picking.openSettings}
        />
      </Notice>
      <View style={layout.wrap}>
        <Button
          label="Camera"
          icon="camera"
          tone="onCard"
          grow={1}
          onPress={() => picking.pick('camera')}
        />
        <Button
          label="Album"
          icon="album"
          tone="onCard"
          grow={1}
          onPress={() => picking.pick('album')}
        />
      </View>
      <TextLink label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
