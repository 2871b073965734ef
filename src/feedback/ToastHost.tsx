import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastExtras } from './toast';
import { AppText } from '../components/AppText';
import { Chip } from '../components/buttons/Chip';
import { layout } from '../theme/layout';
import { colors, radii, sizes } from '../theme/tokens';

function ToastPill({
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<ToastExtras>): ReactElement | null {
  if (!isVisible) return null;
  const undo = (): void => {
    hide();
    props.onUndo?.();
  };
  return (
    <View style={[layout.row, styles.pill]}>
      <AppText variant="note" color="onDark" style={styles.text}>
        {text1}
      </AppText>
      {props.onUndo && <Chip label="Undo" onPress={undo} />}
    </View>
  );
}

const config: ToastConfig = { success: (params) => <ToastPill {...params} /> };

export function ToastHost(): ReactElement {
  const aboveButtons = useSafeAreaInsets().bottom + sizes.bar + sizes.gap * 2;
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={aboveButtons}
      keyboardOffset={sizes.bar}
    />
  );
}

const styles = StyleSheet.create({
  // Taps pass through, so a toast never delays the next step.
  pill: {
    pointerEvents: 'box-none',
    minHeight: sizes.touch,
    maxWidth: '90%',
    paddingHorizontal: sizes.gutter,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
  },
  text: { pointerEvents: 'none', flexShrink: 1, paddingVertical: 8 },
});
