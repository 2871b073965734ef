import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatDate } from '../../domain/dates';
import type { WorkDate } from '../../domain/records';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';

export function Greeting({
  today,
  children,
}: {
  today: WorkDate;
  children: ReactNode;
}): ReactElement {
  const { owner } = useServices();
  const { data } = useLiveQuery(useCallback(() => owner.details(), [owner]));
  const compact = useIsNarrow() || (data?.name.length ?? 0) > 8;
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <AppText variant="caption" inControl>
          {formatDate(today, 'greeting')}
        </AppText>
        <AppText variant={compact ? 'title' : 'display'} role="heading" numberOfLines={1} inControl>
          {data ? `Hello, ${data.name}` : 'Hello'}
        </AppText>
      </View>
      {children}
    </View>
  );
}
