import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Failure } from '../../domain/errors';
import { layout } from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { InView } from '../frames/InView';
import { Icon, type IconName } from '../Icon';

interface Props {
  /** Nothing is drawn without one. */
  says: Failure | null | undefined | false;
  tone?: 'loss' | 'warning' | 'profit';
  icon?: IconName;
  /** What the user can do about it. */
  children?: ReactNode;
}

/** It scrolls into sight, since a refusal that is not seen looks like a tap that did nothing. */
export function Notice({ says, tone = 'loss', icon, children }: Props): ReactElement | null {
  if (!says) return null;
  return (
    <InView
      when={says.message + (says.detail ?? '')}
      style={[styles.notice, { backgroundColor: colors[`${tone}Wash`] }]}
    >
      <View style={layout.row} role="alert" aria-live="polite" accessible>
        {icon && <Icon name={icon} color={tone} size={20} />}
        <View style={layout.fill}>
          <AppText variant={says.detail ? 'strong' : 'note'} color={tone}>
            {says.message}
          </AppText>
          {says.detail !== undefined && (
            <AppText variant="note" color={tone}>
              {says.detail}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </InView>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 8, paddingHorizontal: 14, paddingVertical: 12, borderRadius: radii.tile },
});
