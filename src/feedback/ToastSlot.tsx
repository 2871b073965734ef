import { NavigationRouteContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';

import { shieldTaps } from './TapShield';
import { useToaster, type ToastMessage } from './toaster';
import { AppText } from '../components/AppText';
import { Chip } from '../components/buttons/Chip';
import { layout } from '../theme/layout';
import { colors, radii, sizes } from '../theme/tokens';

const HEIGHT = sizes.field;
const PLAIN_MS = 2000;
const WITH_UNDO_MS = 8000;

/** The latest toast, if it was raised on this screen. */
export function useOwnToast(): ToastMessage | null {
  const { latest } = useToaster();
  const route = useContext(NavigationRouteContext);
  return useSyncExternalStore(latest.subscribe, () =>
    latest.get()?.routeKey === route?.key ? latest.get() : null,
  );
}

/** Ends a scrolling area. It takes over the room of a toast that goes, so nothing moves. */
export function ToastSpacer(): ReactNode {
  return useOwnToast()?.visible === false && <View style={styles.slot} />;
}

function Pill({ text, onUndo }: ToastMessage): ReactElement {
  return (
    <View testID="toast" style={[layout.row, styles.pill, onUndo && styles.beforeChip]}>
      <AppText variant="note" color="onDark" numberOfLines={2} inControl style={layout.shrink}>
        {text}
      </AppText>
      {onUndo && <Chip label="Undo" onPress={onUndo} />}
    </View>
  );
}

/** A toast gets room of its own above the screen's actions, so it covers no control. */
export function ToastSlot(): ReactNode {
  const { hide } = useToaster();
  const toast = useOwnToast();
  const duration = useReducedMotion() ? 0 : 180;

  useEffect(() => {
    if (!toast?.visible) return;
    shieldTaps();
    AccessibilityInfo.announceForAccessibility(toast.text);
    Toast.show({ visibilityTime: toast.onUndo ? WITH_UNDO_MS : PLAIN_MS, onHide: hide });
  }, [toast, hide]);

  return (
    toast?.visible && (
      <View style={styles.slot}>
        <Toast
          config={{ success: () => <Pill {...toast} /> }}
          position="bottom"
          bottomOffset={0}
          avoidKeyboard={false}
          animationConfig={{ type: 'timing', duration }}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  slot: { height: HEIGHT, overflow: 'hidden' },
  pill: {
    minHeight: sizes.touch,
    maxWidth: '90%',
    paddingHorizontal: sizes.gutter,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
  },
  beforeChip: { paddingRight: 8 },
});
