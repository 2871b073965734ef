import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { Action } from '../../hooks/useAction';
import { layout } from '../../theme/layout';
import { Notice } from '../notices/Notice';

interface Props {
  action: Pick<Action, 'busy' | 'failure'>;
  saveLabel?: string;
  canDelete: boolean;
  onSave: () => void;
  onDelete: () => void;
}

/** Delete and save side by side, under the reason that the last save failed. */
export function EditButtons({
  action,
  saveLabel = 'Add (Modify)',
  canDelete,
  onSave,
  onDelete,
}: Props): ReactElement {
  return (
    <>
      <Notice says={action.failure} icon="info" />
      <View style={layout.wrap}>
        <Button
          label="Delete"
          icon="trash"
          tone="caution"
          grow={1}
          disabled={!canDelete}
          onPress={onDelete}
        />
        <Button label={saveLabel} icon="check" grow={20} busy={action.busy} onPress={onSave} />
      </View>
    </>
  );
}
