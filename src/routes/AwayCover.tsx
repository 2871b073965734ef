import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Brand } from '../components/frames/Brand';
import { bestEffort } from '../domain/errors';
import { useServices } from '../hooks/useServices';
import { useLock } from '../redux/lockStore';
import { layout } from '../theme/layout';
import { colors } from '../theme/tokens';

/** Hides the app from the moment it leaves the foreground until its return has been judged. */
export function AwayCover({ children }: { children: ReactNode }): ReactElement {
  const { privacy } = useServices();
  const away = useLock((state) => state.absences > 0);
  // Android refuses this while the app has no window, so each return asks again.
  useEffect(() => {
    if (!away) void bestEffort(privacy.apply());
  }, [privacy, away]);

  return (
    <>
      <View style={layout.fill} collapsable={false} aria-hidden={away}>
        {children}
      </View>
      {away && (
        <View testID="away-cover" style={[layout.centred, styles.cover]}>
          <Brand />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.page },
});
