import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { haptics } from './haptics';

export interface ToastExtras {
  onUndo?: () => void;
}

type Undo = () => Promise<void>;

function show(message: string, undo?: Undo): void {
  // The toast can outlive its screen, so it reports a failed Undo itself and offers it again.
  const onUndo = (): void =>
    void undo?.().then(
      () => show('Change undone'),
      () => show('That could not be undone', undo),
    );
  const props: ToastExtras = undo ? { onUndo } : {};
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ text1: message, visibilityTime: undo ? 8000 : 2000, props });
}

/** Confirms a finished change. Failures stay on the screen in a notice. */
export function showToast(message: string, undo?: Undo): void {
  haptics.saved();
  show(message, undo);
}
