import type { ReactElement } from 'react';

import { AppText } from '../AppText';
import { FieldError } from './FieldError';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';
import { AreaButton, TapArea } from '../buttons/TapArea';
import { InView } from '../frames/InView';
import { Icon, type IconName } from '../Icon';

interface Props {
  label: string;
  value: string;
  icon: IconName;
  error?: string;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function ChoiceField({ label, value, icon, error, onPress }: Props): ReactElement {
  return (
    <InView when={error} style={layout.labelled}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <TapArea onPress={onPress} style={[layout.tightRow, surfaces.field]}>
        <AreaButton label={label} />
        <AppText style={layout.fill} numberOfLines={2}>
          {value}
        </AppText>
        <Icon name={icon} size={18} />
      </TapArea>
      <FieldError message={error} />
    </InView>
  );
}
